// Lets Node run TypeScript. SWC emits the decorator metadata that NestJS needs; esbuild does not.
import { fileURLToPath } from 'node:url';

process.env.SWC_NODE_PROJECT = fileURLToPath(new URL('../server/tsconfig.json', import.meta.url));
await import('@swc-node/register/esm-register');
