import account from './account.json';
import ai from './ai.json';
import balance from './balance.json';
import bikeDetail from './bikeDetail.json';
import bikeForm from './bikeForm.json';
import common from './common.json';
import editor from './editor.json';
import explore from './explore.json';
import factory from './factory.json';
import feedback from './feedback.json';
import garage from './garage.json';
import guide from './guide.json';
import history from './history.json';
import knowHow from './knowHow.json';
import maintenance from './maintenance.json';
import photos from './photos.json';
import profile from './profile.json';
import setup from './setup.json';
import setups from './setups.json';
import sharing from './sharing.json';
import signIn from './signIn.json';
import strava from './strava.json';
import sync from './sync.json';
import tires from './tires.json';
import wet from './wet.json';

export const en = {
  account,
  ai,
  balance,
  bikeDetail,
  bikeForm,
  common,
  editor,
  explore,
  factory,
  feedback,
  garage,
  guide,
  history,
  knowHow,
  maintenance,
  photos,
  profile,
  setup,
  setups,
  sharing,
  signIn,
  strava,
  sync,
  tires,
  wet,
};
