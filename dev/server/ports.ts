import { listen } from '@evenbrief/server/http/listen';
import fastify from 'fastify';

/** For a program that listens by itself. Port 0 means any, and a busy one names `setting`. */
export async function findFreePort(host: string, port: number, setting: string): Promise<number> {
  await using probe = fastify();
  return await listen(probe, host, port, setting);
}
