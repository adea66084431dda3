import { useCallback, useState, type ReactElement } from 'react';

import { mediaSource } from '@/platform/offlineMedia';
import type { Side, SideState } from '@/rules';

import { BUNDLED_MEDIA } from './bundledMedia';
import { GuidePlayer } from './GuidePlayer';
import { usePublishedVideo } from './usePublishedVideo';
import { guideSteps } from './wording';

interface GuideVideoProps {
  side: Side;
  state: SideState;
  /** Not even the bundled video will play. */
  onFailure: () => void;
}

/** Plays the server's video for this side if there is one, and otherwise the bundled one. */
export function GuideVideo({ side, state, onFailure }: GuideVideoProps): ReactElement {
  const published = usePublishedVideo(side);
  // Set when the server's video fails, or when she is too far into the bundled one to be restarted.
  const [bundledOnly, setBundledOnly] = useState(false);
  const keepBundled = useCallback(() => setBundledOnly(true), []);

  if (published && !bundledOnly) {
    const { id, title, url, chapters } = published;
    const inOrder = [...chapters].sort((a, b) => a.startSeconds - b.startSeconds);
    const steps = inOrder.length > 0 ? inOrder : [{ startSeconds: 0, title, caption: '' }];
    return <GuidePlayer key={id} side={side} steps={steps} source={{ uri: url }} onFailure={keepBundled} />;
  }
  return (
    <GuidePlayer
      side={side}
      steps={guideSteps(side, state)}
      source={mediaSource(BUNDLED_MEDIA[side].video)}
      poster={mediaSource(BUNDLED_MEDIA[side].lookArmsDown)}
      onFailure={onFailure}
      onUnderWay={keepBundled}
    />
  );
}
