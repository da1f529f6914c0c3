import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { AdminApp } from './src/AdminApp';

// The sign-in popup is redirected to this page, where it only passes its URL to the opener.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(AdminApp);
