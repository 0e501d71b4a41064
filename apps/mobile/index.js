import { registerRootComponent } from 'expo';
import { adapters } from './adapters';
import { createApp } from './App';
import { MissingSettings } from './components/MissingSettings';
import { createFirebase } from './firebase/createFirebase';
import { readFirebaseSettings } from './firebase/readFirebaseSettings';

const { config, missingNames } = readFirebaseSettings();

registerRootComponent(
  missingNames.length > 0
    ? () => <MissingSettings names={missingNames} />
    : createApp({ firebase: createFirebase(config), ...adapters }),
);
