import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { View } from 'react-native';

import { BikeSheet } from '../../components/BikeSheet';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { PickerField } from '../../components/form/PickerField';
import { DividedList, ListCard } from '../../components/List';
import { Text } from '../../components/Text';
import { useActiveSetup, useRecords } from '../../data/hooks/records';
import { listAdjustableFields } from '../../domain/articles';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { CurrentValueRow } from './CurrentValueRow';

function CurrentValues({ article, bike, setup }) {
  const navigation = useNavigation();

  const openEditor = fieldName =>
    navigation.navigate('SetupEditor', {
      bikeId: bike.id,
      setupId: setup.id,
      fieldName,
    });

  if (!setup) {
    return (
      <>
        <Text color="textMuted">{t('knowHow.settings.noSetup')}</Text>
        <Button
          isCompact
          label={t('knowHow.settings.startGuide')}
          onPress={() => navigation.navigate('SetupGuide', { bikeId: bike.id })}
        />
      </>
    );
  }

  const fields = listAdjustableFields(article, bike, setup);
  if (fields.length === 0) {
    return <Text color="textMuted">{t('knowHow.settings.notApplicable')}</Text>;
  }

  return (
    <>
      <DividedList>
        {fields.map(field => (
          <CurrentValueRow
            key={field.name}
            field={field}
            bike={bike}
            setup={setup}
            onPress={() => openEditor(field.name)}
          />
        ))}
      </DividedList>
      <Button
        isCompact
        label={t('knowHow.settings.openEditor')}
        onPress={() => openEditor(fields[0].name)}
      />
    </>
  );
}

/** The values of a problem's settings in the bike's active setup. */
export function CurrentSettings({ article, bike, onChangeBike }) {
  const hasSeveralBikes = useRecords('bike').length > 1;
  const setup = useActiveSetup(bike);
  const [isChoosingBike, setIsChoosingBike] = useState(false);

  const subtitle = hasSeveralBikes
    ? setup?.name
    : joinDetails(bike.name, setup?.name);

  return (
    <>
      <HeroCard>
        <View>
          <Text role="heading" variant="subheading">
            {t('knowHow.settings.current')}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasSeveralBikes ? (
          <ListCard>
            <PickerField
              label={t('knowHow.settings.bike')}
              valueText={bike.name}
              icon={ChevronsUpDown}
              onPress={() => setIsChoosingBike(true)}
            />
          </ListCard>
        ) : null}
        <CurrentValues article={article} bike={bike} setup={setup} />
      </HeroCard>
      {isChoosingBike ? (
        <BikeSheet
          value={bike.id}
          onChange={onChangeBike}
          onClose={() => setIsChoosingBike(false)}
        />
      ) : null}
    </>
  );
}
