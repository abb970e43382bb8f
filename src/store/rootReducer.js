import { combineSlices } from '@reduxjs/toolkit';
import { accessSlice } from './access/accessSlice';
import { achievementsSlice } from './achievements/achievementsSlice';
import { appSlice } from './app/appSlice';
import { commitSlice } from './commit/commitSlice';
import { decisionsSlice } from './decisions/decisionsSlice';
import { duplicatesSlice } from './duplicates/duplicatesSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { homeSlice } from './home/homeSlice';
import { librarySlice } from './library/librarySlice';
import { previewSlice } from './preview/previewSlice';
import { remoteSlice } from './remote/remoteSlice';
import { settingsSlice } from './settings/settingsSlice';
import { songDetailsSlice } from './songDetails/songDetailsSlice';
import { swipeSessionSlice } from './swipeSession/swipeSessionSlice';
import { usageSlice } from './usage/usageSlice';

export const rootReducer = combineSlices(
  accessSlice,
  achievementsSlice,
  appSlice,
  commitSlice,
  decisionsSlice,
  duplicatesSlice,
  entitlementSlice,
  homeSlice,
  librarySlice,
  previewSlice,
  remoteSlice,
  settingsSlice,
  songDetailsSlice,
  swipeSessionSlice,
  usageSlice,
);
