import Bike from 'lucide-react-native/icons/bike';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/form/TextField';
import { DividedList } from '../../src/components/List';
import { ListRow } from '../../src/components/ListRow';
import { Sheet } from '../../src/components/overlays/Sheet';

function AccountChooser({ onChoose }) {
  const [newLogin] = useState(
    () => `rider-${Date.now().toString(36).slice(-5)}`,
  );
  const [typedLogin, setTypedLogin] = useState('');

  return (
    <Sheet title="Choose a test account" onClose={() => onChoose(null)}>
      <DividedList>
        <ListRow
          icon={UserPlus}
          title="New rider"
          subtitle={`An empty garage, login ${newLogin}`}
          onPress={() => onChoose(newLogin)}
        />
        <ListRow
          icon={Bike}
          title="Demo rider"
          subtitle="Three bikes with history, login demo"
          onPress={() => onChoose('demo')}
        />
        <TextField
          label="Login"
          placeholder="Any other login"
          autoCapitalize="none"
          value={typedLogin}
          onChangeText={setTypedLogin}
        />
      </DividedList>
      <Button
        label="Use this login"
        isDisabled={typedLogin.trim() === ''}
        onPress={() => onChoose(typedLogin.trim())}
      />
    </Sheet>
  );
}

/** An `identity` service whose button opens a chooser of the dev server's test logins. */
export function createTestIdentity() {
  const chooserStore = createStore(() => ({ onChoose: null }));

  async function requestCredential() {
    const login = await new Promise(onChoose =>
      chooserStore.setState({ onChoose }),
    );
    chooserStore.setState({ onChoose: null });
    return (
      login && {
        credential: { provider: 'apple', identityToken: `dev:${login}` },
        displayName: null,
      }
    );
  }

  function SignInButton({ isDisabled, onPress }) {
    const { onChoose } = useStore(chooserStore);
    return (
      <>
        <Button
          variant="inverse"
          label="Sign in with Apple"
          isDisabled={isDisabled}
          onPress={onPress}
        />
        {onChoose ? <AccountChooser onChoose={onChoose} /> : null}
      </>
    );
  }

  return { SignInButton, requestCredential };
}
