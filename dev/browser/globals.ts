// jszip looks for `Buffer` as it loads, so the entry imports this first.
import { Buffer } from 'buffer';

globalThis.Buffer = Buffer;
