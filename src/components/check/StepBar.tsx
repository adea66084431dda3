import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { earlierMarks, stepIsComplete, type CheckStep } from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';

import { useFirstHold } from './hold';
import { isMapStep, stepAfter, stepBefore, stepStatus } from './steps';

const DOUBLE_TAP_MS = 400;

interface FinishProps {
  finishing: boolean;
  onFinish: () => void;
}

interface StepBarProps extends FinishProps {
  fromReview: boolean;
  /** A failed save takes the status line's place: with large text, both would leave no room for the step. */
  showsStatus: boolean;
  onGo: (step: CheckStep) => void;
}

/** It appears where Next was, so it waits out a double tap that would skip the review for good. */
function FinishButton({ ready, finishing, onFinish }: FinishProps & { ready: boolean }): ReactElement {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      icon="checkmark"
      label={t('check.finish')}
      disabled={!ready || !settled}
      busy={finishing}
      onPress={onFinish}
    />
  );
}

export function StepBar({ fromReview, showsStatus, onGo, ...finish }: StepBarProps): ReactElement {
  const earlier = earlierMarks(useHistory());
  const step = useDraftPart((draft) => draft.step);
  const complete = useDraftPart((draft) => stepIsComplete(draft, draft.step, earlier));
  const next = useDraftPart((draft) => stepAfter(draft, earlier, fromReview));
  const missing = useDraftPart((draft) => stepStatus(draft, earlier));
  const hold = useFirstHold();

  const status = hold ?? missing;
  // The counter is read out as it changes. The list of open questions would talk over every answer.
  const onMap = isMapStep(step);
  useAnnouncement(onMap ? status : null);

  const previous = stepBefore(step);
  const onward = previous ? 'common.next' : 'check.begin';
  const ready = complete && !hold;
  return (
    <>
      {showsStatus && status ? (
        <AppText
          testID="check-status"
          variant="secondary"
          color={onMap ? 'text' : 'muted'}
          bold={onMap}
          centered
          aria-live={onMap ? 'polite' : 'off'}
        >
          {status}
        </AppText>
      ) : null}
      <Row>
        {previous && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onGo(previous)} />}
        <View style={styles.main}>
          {step === 'review' ? (
            <FinishButton ready={ready} {...finish} />
          ) : (
            <Button
              icon="arrow-forward"
              label={t(fromReview && next === 'review' ? 'check.backToReview' : onward)}
              disabled={!ready}
              onPress={() => onGo(next)}
            />
          )}
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
