import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/components/shell/createApp';
import { createServices } from '@/services/createServices';
import { createDevice } from '@/services/device';

registerRootComponent(createApp(createServices(createDevice()), require.context('./app')));
