import { documents } from './documents';
import { confirmKey, grant, remind, startEpoch } from './epochs';
import { keys } from './keys';
import { requests } from './requests';
import { share, unshare } from './shares';
import { state } from './state';

export const vault = {
  state,
  keys,
  requests,
  documents,
  spaces: { startEpoch, grant, confirmKey, remind, share, unshare },
};
