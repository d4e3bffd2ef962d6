import { account } from './account';
import { address } from './address';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { driver } from './driver';
import { earnings } from './earnings';
import { fleet } from './fleet';
import { food } from './food';
import { job } from './job';
import { jobProgress } from './jobProgress';
import { offer } from './offer';
import { parcel } from './parcel';
import { restaurant } from './restaurant';
import { ride } from './ride';
import { system } from './system';
import { vehicle } from './vehicle';

export const en = {
  account,
  address,
  auth,
  chat,
  common,
  driver,
  earnings,
  fleet,
  food,
  job,
  jobProgress,
  offer,
  parcel,
  restaurant,
  ride,
  system,
  vehicle,
};
