/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate these at launch. */
import { createElement, type ComponentProps, type ComponentType } from 'react';

import type { ConcernPicture as Picture } from '@/components/concerns/ConcernPicture';

/** A component whose code is evaluated when it is first drawn. */
function onDemand<Props extends object>(load: () => ComponentType<Props>): ComponentType<Props> {
  return function OnDemand(props: Props) {
    return createElement(load(), props);
  };
}

export const Services = onDemand(() => require('@/components/notices/Services').Services);
export const LowerHome = onDemand(() => require('@/components/home/LowerHome').LowerHome);
export const ConcernPicture = onDemand<ComponentProps<typeof Picture>>(
  () => require('@/components/concerns/ConcernPicture').ConcernPicture,
);
