import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { resolveLanguage } from '@/i18n';
import { getLocalDate } from '@/lib/domain/time-zone';
import type { Services } from '@/lib/services';
import { createRepository } from '@/lib/storage/repository';
import { Root } from '@/Root';

import { AlertHost } from './browser/AlertHost';
import { createPreviewCalendarReader } from './browser/calendar-reader';
import { createPreviewFileGateway } from './browser/file-gateway';
import { createPreviewNotifier } from './browser/notifier';
import { cancelClicksAfterDrags } from './browser/presses';
import { indexedDbStorage } from './browser/storage';
import { imitateNativeTextFields } from './browser/text-fields';
import { createFakeServices } from './fakes';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createSampleData } from './sample-data';

const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();
const languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
const fakes = createFakeServices({ timeZone, locale: { languageCodes, uses24HourClock: !hour12 } });

const services: Services = {
  ...fakes,
  calendar: createPreviewCalendarReader(fakes.clock),
  dateTimePicker: { presentation: 'inline', Component: FakeDateTimePicker },
  files: createPreviewFileGateway(),
  notifier: createPreviewNotifier(fakes.clock),
  storage: indexedDbStorage,
};

function Preview() {
  return (
    <>
      <Root services={services} />
      <AlertHost alerts={fakes.alerts} device={fakes.device} />
    </>
  );
}

async function storeSampleData() {
  const data = createSampleData(
    getLocalDate(Date.now(), timeZone),
    resolveLanguage('system', languageCodes),
  );
  await createRepository(services.storage, services.createId).commit(data);
  // Without the query, a reload keeps what the user has changed since.
  location.replace(location.pathname);
}

imitateNativeTextFields();
cancelClicksAfterDrags();

if (new URLSearchParams(location.search).get('data') === 'sample') {
  void storeSampleData();
} else {
  registerRootComponent(Preview);
}
