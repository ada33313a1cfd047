import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/components/shell/createApp';
import { recordsIn } from '@/lib/model/library';
import { createServices } from '@/services/createServices';
import { createDevice } from '@/services/device';
import { entryOf } from '@/services/storage/entries';

import { sampleLibrary } from './sampleLibrary';
import { promptedSession, scratchStorage } from './standIns';

const device = createDevice();
const storage = scratchStorage(recordsIn(sampleLibrary(device.mint)).map(entryOf));
const session = promptedSession(device.session);

// Switches for the browser's console, such as `aksak.failSaves(true)`.
Object.assign(globalThis, {
  aksak: {
    failSaves: storage.failWrites,
    interrupt: () => session.emit('interrupted'),
    pullHeadphones: () => session.emit('headphonesPulled'),
  },
});

const services = createServices({ ...device, storage, session });
registerRootComponent(createApp(services, require.context('../app')));
