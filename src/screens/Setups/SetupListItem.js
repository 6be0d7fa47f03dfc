import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card, HeroCard } from '../../components/Card';
import { Divider } from '../../components/List';
import { KeyFigures } from '../../components/setup/KeyFigures';
import { Touchable } from '../../components/Touchable';
import { sizes, useTheme } from '../../theme';
import { SetupHeading } from './SetupHeading';

function Chevron() {
  const { colors } = useTheme();
  return <ChevronRight size={sizes.icon} color={colors.textMuted} />;
}

export function SetupListItem({ bike, setup, onPress }) {
  const isActive = setup.id === bike.activeSetupId;
  const Container = isActive ? HeroCard : Card;

  return (
    <Touchable onPress={onPress}>
      <Container>
        <SetupHeading
          setup={setup}
          isActive={isActive}
          trailing={<Chevron />}
        />
        <Divider />
        <KeyFigures
          bike={bike}
          setup={setup}
          variant={isActive ? 'numeric' : 'numericSmall'}
        />
      </Container>
    </Touchable>
  );
}
