import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { DividedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeClickOrigins } from '../../i18n/format';
import { sizes, spacing, useTheme } from '../../theme';
import { describeSetup } from './describeSetup';

/** Shows `selectedSetup`, and opens a sheet to pick another of `setups`. */
export function SetupPicker({ label, setups, selectedSetup, onSelect }) {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(setup) {
    setIsSheetOpen(false);
    onSelect(setup);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedSetup.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.picker}
      >
        <View style={styles.text}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="numericSmall">{selectedSetup.name}</Text>
          <Text variant="caption" color="textMuted">
            {describeClickOrigins(selectedSetup)}
          </Text>
        </View>
        <ChevronDown size={sizes.icon} color={colors.textMuted} />
      </Touchable>
      {isSheetOpen ? (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DividedList>
            {setups.map(setup => (
              <ListRow
                key={setup.id}
                role="radio"
                aria-checked={setup === selectedSetup}
                title={setup.name}
                subtitle={describeSetup(setup)}
                trailing={<Checkbox isChecked={setup === selectedSetup} />}
                onPress={() => handleSelect(setup)}
              />
            ))}
          </DividedList>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingRight: spacing.medium,
  },
  text: { flex: 1, gap: spacing.hair },
});
