import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';
import { BrowserRoot } from './BrowserRoot';

// Detaches inactive tabs, as on a phone. Otherwise their controls stay in the keyboard's tab order.
enableScreens();

// An auth popup loads this entry again. It only passes its URL to the opener, which closes it.
const isAuthPopup = maybeCompleteAuthSession().type === 'success';

if (!isAuthPopup) registerRootComponent(BrowserRoot);
