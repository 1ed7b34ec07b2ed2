// jszip looks for `Buffer` while it loads, and ics needs `crypto`, so an entry
// point imports this file before anything else.
import { install } from 'react-native-quick-crypto';

install();
