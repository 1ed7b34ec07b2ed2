// The page's policy forbids eval, which zod would try as its schemas load.
import { config } from 'zod';

config({ jitless: true });
