import { createApp } from '@callboard/mobile/App';
import { registerRootComponent } from 'expo';
import { createDevServices } from './createDevServices';

registerRootComponent(createApp(createDevServices()));
