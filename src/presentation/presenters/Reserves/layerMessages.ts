import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReserveLayer } from '../../../domain/reserves/Reserve';

type LayerMessages = Record<'title' | 'map' | 'loading' | 'subject' | 'empty', MessageDescriptor>;

export const LAYER_MESSAGES: Record<ReserveLayer, LayerMessages> = {
  gas: {
    title: msg`Gas storage`,
    map: msg`Map of gas storage sites in Europe.`,
    loading: msg`Loading gas storage sites`,
    subject: msg({ message: 'gas storage sites', comment: 'Names what Retry loads' }),
    empty: msg`No gas storage sites have been reported. Try again later.`,
  },
  oil: {
    title: msg`Oil terminals`,
    map: msg`Map of oil terminals and stocks in Europe.`,
    loading: msg`Loading oil terminals and stocks`,
    subject: msg({ message: 'oil terminals and stocks', comment: 'Names what Retry loads' }),
    empty: msg`No oil terminals and stocks have been reported. Try again later.`,
  },
  coal: {
    title: msg`Coal`,
    map: msg`Map of coal stocks in Europe.`,
    loading: msg`Loading coal stocks`,
    subject: msg({ message: 'coal stocks', comment: 'Names what Retry loads' }),
    empty: msg`No coal stocks have been reported. Try again later.`,
  },
};
