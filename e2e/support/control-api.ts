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

  async setClock(timestamp: string): Promise<void> {
    await this.put('/clock', { timestamp });
  }

  async advanceClock(duration: Duration): Promise<void> {
    const { timestamp } = await this.get<{ timestamp: string }>('/clock');
    await this.setClock(add(timestamp, duration).toISOString());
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

  /** Waits for a message to `recipient` and returns the newest one. */
  async waitForMail(recipient: string): Promise<Mail> {
    const findMail = async (): Promise<Mail | undefined> =>
      (await this.get<Mail[]>('/mail')).find(({ to }) => to === recipient);
    await expect.poll(findMail).toBeDefined();
    return (await findMail()) as Mail;
  }

  async waitForSignInCode(recipient: string): Promise<string> {
    const { text } = await this.waitForMail(recipient);
    const match = /\b\d{6}\b/.exec(text);
    if (!match) throw new Error(`The newest message to ${recipient} has no sign-in code`);
    return match[0];
  }
}

export function findDevice(home: Home, name: string): Home['devices'][number] {
  const device = home.devices.find((candidate) => candidate.name === name);
  if (!device) throw new Error(`Location ${home.locationId} has no device named ${name}`);
  return device;
}
