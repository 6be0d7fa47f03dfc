import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { Keyboard } from 'react-native';

import { updateBike } from '../../data/actions/bikes';
import { useDataStore } from '../../data/RiderProvider';
import { getPartFields } from '../../domain/bikeParts';
import { narrowCharts } from '../../domain/chartQuestions';
import { useAction } from '../../hooks/useAction';

/**
 * Drives the part picker, whose steps are screens on the stack. `request` is
 * `{position, year, travelMm, text?, bikeId?}`. With a `bikeId` the pick is saved on
 * that bike and returns to Factory settings. Without one it returns to the bike
 * form, as the route parameter `pickedFields`.
 */
export function usePartPicker(request) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const { position, bikeId, travelMm } = request;

  function openStep(params) {
    // A second tap during the transition would push the step twice.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.push('PartPicker', { request, ...params });
    }
  }

  function closePicker(params) {
    const routeName = bikeId ? 'FactorySettings' : 'BikeForm';
    navigation.popTo(routeName, params, { merge: true });
  }

  const [pickPart] = useAction(async part => {
    const pickedFields = getPartFields({ position, ...part });
    if (bikeId) {
      await updateBike(dataStore, bikeId, pickedFields);
    }
    closePicker(bikeId ? {} : { pickedFields });
  });

  function pickChart(chart, pickedTravelMm) {
    pickPart({
      model: chart.name,
      chartId: chart.id,
      travelMm: pickedTravelMm,
    });
  }

  /** Asks the next question about `model`, or picks the chart that `answers` confirm. */
  function narrowModel(model, answers = {}) {
    // Next year's models are on sale from the spring.
    const latestYear = moment().year() + 1;
    const { charts, question } = narrowCharts(model.charts, answers, {
      latestYear,
      travelMm,
    });
    if (question) {
      openStep({ model, answers, question });
    } else {
      pickChart(charts[0], answers.travelMm);
    }
  }

  return {
    /** Factory settings only link a chart, so the rider's own text stays as it is there. */
    acceptsText: !bikeId,
    openSearch: () => openStep(),
    openBrand: brand => openStep({ brand }),
    pickText: text => pickPart({ model: text, chartId: null }),
    cancelPick: () => closePicker({}),
    pickChart,
    narrowModel,
  };
}
