import { SetupError } from '../setupError.ts';

import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';

/** Resolves to the port in use. `setting` names what the operator should change if that fails. */
export async function listen(
  app: Pick<FastifyInstance, 'listen' | 'server'>,
  host: string,
  port: number,
  setting: string
): Promise<number> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`
        : `Cannot listen on ${host}:${port} (${code}). Check ${setting} and its host.`
    );
  }
  return (app.server.address() as AddressInfo).port;
}
