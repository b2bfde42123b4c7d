import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReserveLayer } from '../../../domain/reserves/Reserve';

type LayerMessages = Record<
  'title' | 'shortTitle' | 'map' | 'loading' | 'subject' | 'empty',
  MessageDescriptor
>;

export const LAYER_MESSAGES: Record<ReserveLayer, LayerMessages> = {
  gas: {
    title: msg`Gas storage`,
    shortTitle: msg`Gas`,
    map: msg`Map of gas storage sites in Europe.`,
    loading: msg`Loading gas storage sites`,
    subject: msg({ message: 'gas storage sites', comment: 'Names what Retry loads' }),
    empty: msg`No gas storage sites have been reported. Try again later.`,
  },
  oil: {
    title: msg`Oil terminals`,
    shortTitle: msg`Oil`,
    map: msg`Map of oil terminals and stocks in Europe.`,
    loading: msg`Loading oil terminals and stocks`,
    subject: msg({ message: 'oil terminals and stocks', comment: 'Names what Retry loads' }),
    empty: msg`No oil terminals and stocks have been reported. Try again later.`,
  },
  coal: {
    title: msg`Coal`,
    shortTitle: msg`Coal`,
    map: msg`Map of coal stocks in Europe.`,
    loading: msg`Loading coal stocks`,
    subject: msg({ message: 'coal stocks', comment: 'Names what Retry loads' }),
    empty: msg`No coal stocks have been reported. Try again later.`,
  },
  lng: {
    title: msg`LNG`,
    shortTitle: msg`LNG`,
    map: msg`Map of LNG terminals in Europe.`,
    loading: msg`Loading LNG terminals`,
    subject: msg`LNG terminals`,
    empty: msg`No LNG terminals have been reported. Try again later.`,
  },
};

/** The answer to a press on a country without a figure, in the layers that have national figures. */
export const NO_STOCK_MESSAGES = {
  oil: msg`No oil stock is reported for this country.`,
  coal: msg`No coal stock is reported for this country.`,
  lng: msg`No LNG figures are reported for this country.`,
};
