// Expo runs headless so that it downloads no DevTools, and in that mode it prints no QR code.
import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';

const DEFAULT_PORT = 8081;

const links = Object.values(networkInterfaces())
  .flatMap((addresses) => addresses ?? [])
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => `exp://${address}:${DEFAULT_PORT}`);

if (links[0]) {
  console.log(renderUnicodeCompact(links[0]));
  console.log(`On a phone with Expo Go, scan the code or open ${links.join(' or ')}`);
} else {
  console.log('To open the app on a phone, connect this computer to the same network.');
}
