import { expect } from '@playwright/test';
import { add, type Duration } from 'date-fns';

import { JsonClient } from './json-client';

export interface Label {
  mac: string;
  serial: string;
  role: 'gateway' | 'extender';
}

export interface Account {
  email: string;
  token: string;
}

export interface Home extends Account {
  apiUrl: string;
  locationId: string;
  name: string;
  gateway: Label;
  devices: { id: string; mac: string; name: string }[];
}

export interface HomeOptions {
  /** The owner. The default is a new account. */
  email?: string;
  name?: string;
  capabilitySet?: 'all_capabilities' | 'gateway_only' | 'retired_names';
  /** `basic`: five clients. `demo`: the demo login's home. `usual`: 60. `large`: 600. */
  preset?: 'empty' | 'basic' | 'demo' | 'usual' | 'large';
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface GatewayState {
  isPowered: boolean;
  isConnected: boolean;
  networks: { ssid: string; passphrase: string; role: string }[];
  clients: { mac: string; hostName: string; ipAddress: string; hasInternetAccess: boolean }[];
}

/** The development control API. Routes without a method here are called with `post` and so on. */
export class ControlApi extends JsonClient {
  createAccount(email?: string): Promise<Account> {
    return this.post('/accounts', { email });
  }

  createHome(options: HomeOptions = {}): Promise<Home> {
    return this.post('/homes', options);
  }

  createEquipment(
    options: { role?: Label['role']; powersOnAutomatically?: boolean } = {},
  ): Promise<Label> {
    return this.post('/equipment', options);
  }

  async getClock(): Promise<string> {
    return (await this.get<{ timestamp: string }>('/clock')).timestamp;
  }

  async setClock(timestamp: string): Promise<void> {
    await this.put('/clock', { timestamp });
  }

  async advanceClock(duration: Duration): Promise<void> {
    await this.setClock(add(await this.getClock(), duration).toISOString());
  }

  getGateway(gateway: Label): Promise<GatewayState> {
    return this.get(`/gateways/${gateway.mac}`);
  }

  async setPower(gateway: Label, isPowered: boolean): Promise<void> {
    await this.patch(`/gateways/${gateway.mac}`, { isPowered });
  }

  async hasInternetAccess(gateway: Label, clientMac: string): Promise<boolean> {
    const { clients } = await this.getGateway(gateway);
    const client = clients.find(({ mac }) => mac === clientMac);
    if (!client) throw new Error(`Gateway ${gateway.mac} has no client ${clientMac}`);
    return client.hasInternetAccess;
  }

  /** Waits for a message to `recipient` that matches `pattern`, and returns the newest match. */
  async waitForMail(recipient: string, pattern: RegExp): Promise<string> {
    const findMatch = async (): Promise<string | undefined> =>
      (await this.get<Mail[]>('/mail'))
        .filter(({ to }) => to === recipient)
        .flatMap(({ subject, text }) => pattern.exec(`${subject}\n${text}`) ?? [])[0];
    await expect.poll(findMatch, `A message to ${recipient} matches ${pattern}`).toBeDefined();
    return (await findMatch()) as string;
  }

  waitForSignInCode(recipient: string): Promise<string> {
    return this.waitForMail(recipient, /\b\d{6}\b/);
  }
}

export function findDevice(home: Home, name: string): Home['devices'][number] {
  const device = home.devices.find((candidate) => candidate.name === name);
  if (!device) throw new Error(`Location ${home.locationId} has no device named ${name}`);
  return device;
}
