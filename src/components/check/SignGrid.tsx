import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { wordingFor } from '@/components/bodyMap/markWords';
import { SignPicture } from '@/components/bodyMap/SignPicture';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import type { SideState, Sign } from '@/rules';

import { signName } from './signWords';
import { Tile, TileGrid } from './Tile';

interface SignGridProps {
  title: string;
  state: SideState;
  signs: Sign[];
  picked: Sign[];
  /** She has been asked about her other lumps already. */
  besidesLumps?: boolean;
  onPick: (sign: Sign, present: boolean) => void;
  /** Ends the list of what counts. */
  moreHelp?: ReactNode;
  /** Further tiles. */
  children?: ReactNode;
}

export function Explained({ name, text }: { name: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.words}>
      <AppText variant="secondary" bold>
        {name}
      </AppText>
      <AppText variant="secondary" color="muted">
        {text}
      </AppText>
    </View>
  );
}

export function SignGrid(props: SignGridProps): ReactElement {
  const { title, state, signs, picked, besidesLumps, onPick, moreHelp, children } = props;
  const [explaining, setExplaining] = useState(false);
  const close = (): void => setExplaining(false);
  return (
    <View testID="question-signs">
      <Row wrap spread>
        <AppText variant="subheading" level={2}>
          {title}
        </AppText>
        <Button variant="plain" label={t('check.signs.whatCounts')} onPress={() => setExplaining(true)} />
      </Row>
      <TileGrid label={title}>
        {signs.map((sign) => (
          <Tile
            key={sign}
            testID={`sign-${sign}`}
            label={
              besidesLumps && sign === 'lump' ? t('check.signs.anotherLump') : wordingFor(state, `signs.${sign}.tile`)
            }
            hint={wordingFor(state, `signs.${sign}.counts`)}
            picture={<SignPicture sign={sign} size={42} state={state} />}
            selected={picked.includes(sign)}
            onPress={() => onPick(sign, !picked.includes(sign))}
          />
        ))}
        {children}
      </TileGrid>
      {explaining && (
        <Dialog title={t('check.signs.whatCounts')} onDismiss={close}>
          {signs.map((sign) => (
            <Row key={sign} gap="md">
              <SignPicture sign={sign} size={56} state={state} />
              <Explained name={signName(sign, state)} text={wordingFor(state, `signs.${sign}.counts`)} />
            </Row>
          ))}
          {moreHelp}
          <Button label={t('common.done')} onPress={close} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
