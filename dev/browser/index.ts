import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { BrowserRoot } from './BrowserRoot';

// An auth popup loads this entry again. It only passes its URL to the opener, which closes it.
const isAuthPopup = maybeCompleteAuthSession().type === 'success';

if (!isAuthPopup) registerRootComponent(BrowserRoot);
