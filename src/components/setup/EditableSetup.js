import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { TextButton } from '../TextButton';
import { AdjustValueSheet } from './AdjustValueSheet';
import { SetupFooter } from './SetupFooter';
import { SetupValues } from './SetupValues';

/** The body of a rider's own setup card. Each value opens a sheet that adjusts it. */
export function EditableSetup({ bike, setup }) {
  const navigation = useNavigation();
  const [adjustedFieldName, setAdjustedFieldName] = useState(null);

  function openEditor() {
    navigation.navigate('SetupEditor', { bikeId: bike.id, setupId: setup.id });
  }

  return (
    <>
      <SetupValues
        bike={bike}
        setup={setup}
        onPressField={setAdjustedFieldName}
      />
      <SetupFooter
        setup={setup}
        action={
          <TextButton
            label={t('common.edit')}
            onPress={openEditor}
            style={styles.editButton}
          />
        }
      />
      {adjustedFieldName ? (
        <AdjustValueSheet
          bike={bike}
          setup={setup}
          fieldName={adjustedFieldName}
          onClose={() => setAdjustedFieldName(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: 'flex-end' },
});
