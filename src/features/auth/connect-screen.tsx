import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ServerIcon from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { isSecureUrl } from '../../lib/server-address';
import { saveServer } from '../../store/server-store';
import { spacing } from '../../theme/metrics';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/footnote';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { TextField } from '../../ui/text-field';
import { AuthScreen } from './auth-screen';
import { describeConnectionFailure } from './connection-failure';
import { useServerCheck } from './use-server-check';

export function ConnectScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useLocalSearchParams<{ address?: string }>();
  const { address, changeAddress, checkServer, isChecking, addressError, connectionError, reachedServer } =
    useServerCheck(params.address);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // On a small screen the result is below the edge.
  function scrollToResult(): void {
    if (addressError || connectionError || reachedServer) scrollRef.current?.scrollToEnd();
  }

  async function submitAddress(): Promise<void> {
    // The result appears below the field, where the keyboard would cover it.
    Keyboard.dismiss();
    if (!reachedServer) return checkServer();
    await saveServer({ url: reachedServer.url, name: reachedServer.name });
    router.dismissTo('/sign-in');
  }

  return (
    <AuthScreen
      scrollRef={scrollRef}
      hasBackButton={navigation.canGoBack()}
      title="Connect to your workspace"
      description="Enter the address your organisation gave you."
      footer={
        <>
          <Footnote icon={ShieldCheck} text="Your data stays on your organisation's server" />
          <Button label={reachedServer ? 'Continue' : 'Connect'} loading={isChecking} onPress={submitAddress} />
        </>
      }
    >
      <View style={{ gap: spacing.md }} onLayout={scrollToResult}>
        <TextField
          label="Server address"
          icon={ServerIcon}
          placeholder="work.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={address}
          error={addressError}
          onChangeText={changeAddress}
          onSubmitEditing={submitAddress}
        />
        {reachedServer && (
          <CheckResult
            leading={<IconTile icon={Check} tone="success" />}
            title={reachedServer.name}
            subtitle={`Roomstead ${reachedServer.version} · ${isSecureUrl(reachedServer.url) ? 'Secure connection' : 'Not encrypted'}`}
          />
        )}
        {connectionError && (
          <CheckResult
            leading={<IconTile icon={ServerOff} tone="danger" />}
            title="Can't reach server"
            subtitle={describeConnectionFailure(connectionError)}
          />
        )}
      </View>
    </AuthScreen>
  );
}

function CheckResult(rowProps: { leading: ReactNode; title: string; subtitle: string }): ReactNode {
  useAnnouncement(`${rowProps.title}. ${rowProps.subtitle}`);
  return (
    <View accessible role="alert">
      <ListSection>
        <ListRow emphasized numberOfLines={0} {...rowProps} />
      </ListSection>
    </View>
  );
}
