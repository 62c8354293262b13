import { deviceDomain } from './device';
import { filesDomain } from './files';
import { messagesDomain } from './messages';
import { retentionDomain } from './retention';
import { roomsDomain } from './rooms';
import type { ConvergenceDomain } from './simulation';
import { tasksDomain } from './tasks';

export const CONVERGENCE_DOMAINS: ConvergenceDomain[] = [
  deviceDomain,
  roomsDomain,
  messagesDomain,
  retentionDomain,
  tasksDomain,
  filesDomain,
];
