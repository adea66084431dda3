import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SightingAdvice } from '@/components/check/advice';
import { FlowBar } from '@/components/check/FlowBar';
import { MarkEditor } from '@/components/check/MarkEditor';
import { NoticedSigns, SideQuestion } from '@/components/check/NoticedQuestions';
import { useEndings, type LeavingWords } from '@/components/check/useEndings';
import { useTopOfEach } from '@/components/check/useTopOfEach';
import type { ButtonProps } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { addMark, agendaFor, editMark, removeMark, sightingLacks, type SightingDraft } from '@/rules';
import { editSighting, finishSighting, useDraft } from '@/store/draft';
import { useHistory } from '@/store/member';

const goTo = (step: SightingDraft['step']): void => editSighting((draft) => ({ ...draft, step }));

function leavingWords(): LeavingWords | null {
  const draft = useDraft.getState().sightingDraft;
  if (!draft?.signs.length) return null;
  return {
    title: t('check.noticed.leave'),
    discard: t('check.noticed.discard'),
    advice: <SightingAdvice draft={draft} />,
  };
}

export default function NoticedScreen(): ReactElement {
  const draft = useDraft((state) => state.sightingDraft);
  const history = useHistory();
  const { ending, failure, end } = useEndings('sightingDraft', leavingWords);
  const agenda = draft && agendaFor(draft, history)[draft.side];
  const lacks = agenda ? sightingLacks(draft, agenda.lumps) : 'side';
  const onMap = draft?.step === 'map' && lacks !== 'which';
  const scroller = useTopOfEach(onMap);

  if (ending && !draft) return <Screen>{null}</Screen>;

  const onward: ButtonProps =
    draft?.signs.includes('lump') && !onMap
      ? { icon: 'arrow-forward', label: t('common.next'), onPress: () => goTo('map') }
      : { icon: 'checkmark', label: t('common.save'), onPress: () => end('finish', finishSighting, goBack) };
  const footer = (
    <FlowBar
      status={lacks && t(`check.noticed.missing.${lacks}`)}
      live={onMap}
      failure={failure}
      onBack={onMap ? () => goTo('signs') : undefined}
      onward={{ ...onward, disabled: lacks !== null, busy: ending }}
    />
  );
  return (
    <GestureHandlerRootView>
      <Screen header={{ title: t('check.noticed.open'), modal: true }} footer={footer} scrollRef={scroller}>
        {!onMap && <SideQuestion draft={draft} />}
        {agenda && !onMap && <NoticedSigns draft={draft} lumps={agenda.lumps} />}
        {agenda && onMap && (
          <MarkEditor
            side={draft.side}
            day={draft.localDate}
            agenda={agenda}
            marks={draft.lesions}
            awaitsMark={draft.lesions.length === 0}
            onPlace={(mark) => editSighting((current) => addMark(current, mark))}
            onEdit={(id, patch) => editSighting((current) => editMark(current, id, patch))}
            onRemove={(id) => editSighting((current) => removeMark(current, id))}
          />
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}
