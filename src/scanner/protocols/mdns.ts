import type { Answer, TxtData } from 'dns-packet';
import { uniqBy } from 'es-toolkit';

import { createClues } from '@/scanner/clues';
import type { Clue } from '@/types/clue';

import { type DnsQuestion, parseReverseName } from './dns';
import { extractServiceClues, type ServiceInstance } from './dnsSd';

export const MDNS_PORT = 5353;
export const MDNS_MULTICAST_IP = '224.0.0.251';

export const SERVICE_ENUMERATION_QUESTION: DnsQuestion = {
  type: 'PTR',
  name: '_services._dns-sd._udp.local',
};

const MAX_RECORDS_PER_SENDER = 160;
const MAX_HOSTNAMES_PER_SENDER = 16;
const SERVICE_TYPE_NAME = /^_[\w-]+\._(tcp|udp)\.local$/i;
const SERVICE_INSTANCE_NAME = /^(.+)\.(_[\w-]+\._(?:tcp|udp))\.local$/is;

type MdnsRecord = { name: string } & (
  | { type: 'A'; ip: string }
  | { type: 'PTR'; target: string }
  | { type: 'SRV'; target: string; port: number }
  | { type: 'TXT'; txt: Record<string, string> }
);

type RecordOfType<Type> = Extract<MdnsRecord, { type: Type }>;

type ResolvedService = ServiceInstance & { hostname: string };

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

function parseInstanceName(name: string): { instanceName: string; serviceType: string } | null {
  const [, instanceName, serviceType] = SERVICE_INSTANCE_NAME.exec(name) ?? [];
  return instanceName && serviceType ? { instanceName, serviceType } : null;
}

function parseTxtData(data: TxtData): Record<string, string> {
  const entries = [data].flat().map((entry) => {
    const [key, ...valueParts] = entry.toString().split('=');
    return [key, valueParts.join('=')];
  });
  // The first occurrence of a key applies (RFC 6763, section 6.4).
  return Object.fromEntries(entries.reverse());
}

function parseRecord(answer: Answer): MdnsRecord | null {
  const { name } = answer;
  switch (answer.type) {
    case 'A':
      return { type: 'A', name, ip: answer.data };
    case 'PTR':
      return { type: 'PTR', name, target: answer.data };
    case 'SRV':
      return { type: 'SRV', name, target: answer.data.target, port: answer.data.port };
    case 'TXT':
      return { type: 'TXT', name, txt: parseTxtData(answer.data) };
    default:
      return null;
  }
}

/** The records from one sender. A service's records can arrive in any number of packets. */
export class MdnsRecordSet {
  private readonly records = new Map<string, MdnsRecord>();

  /** Returns true if any of `answers` is new. */
  addRecords(answers: Answer[]): boolean {
    const previousSize = this.records.size;
    for (const record of answers.map(parseRecord)) {
      if (record && this.records.size < MAX_RECORDS_PER_SENDER) {
        this.records.set(JSON.stringify(record), record);
      }
    }
    return this.records.size > previousSize;
  }

  hasAnswer({ type, name }: DnsQuestion): boolean {
    return this.listRecords(type).some((record) => isSameName(record.name, name));
  }

  /** Returns the questions for records that the received ones refer to and that are missing. */
  listUnansweredQuestions(): DnsQuestion[] {
    const pointerQuestions = this.listRecords('PTR').flatMap(({ target: name }): DnsQuestion[] => {
      if (SERVICE_TYPE_NAME.test(name)) return [{ type: 'PTR', name }];
      if (!SERVICE_INSTANCE_NAME.test(name)) return [];
      return [
        { type: 'SRV', name },
        { type: 'TXT', name },
      ];
    });
    const addressQuestions = this.listRecords('SRV').map(({ target }): DnsQuestion => ({
      type: 'A',
      name: target,
    }));
    return [...pointerQuestions, ...addressQuestions].filter(
      (question) => !this.hasAnswer(question),
    );
  }

  /** Clues belong to the address in their A record: a proxy or reflector sends those of others. */
  listHostClues(isTarget: (ip: string) => boolean): { ip: string; clues: Clue[] }[] {
    const services = this.listServices();
    const hostAddresses = this.listHostAddresses().filter(({ ip }) => isTarget(ip));
    return hostAddresses.slice(0, MAX_HOSTNAMES_PER_SENDER).map(({ ip, hostname }) => {
      const hostServices = services.filter((service) => isSameName(service.hostname, hostname));
      const serviceClues = hostServices.flatMap(extractServiceClues);
      return { ip, clues: [...createClues('mdns', { hostname }), ...serviceClues] };
    });
  }

  private listRecords<Type extends MdnsRecord['type']>(type: Type): RecordOfType<Type>[] {
    return [...this.records.values()].filter(
      (record): record is RecordOfType<Type> => record.type === type,
    );
  }

  private listHostAddresses(): { ip: string; hostname: string }[] {
    const forwardEntries = this.listRecords('A').map(({ ip, name }) => ({ ip, hostname: name }));
    const reverseEntries = this.listRecords('PTR').flatMap(({ name, target }) => {
      const ip = parseReverseName(name);
      return ip ? [{ ip, hostname: target }] : [];
    });
    return uniqBy(
      [...forwardEntries, ...reverseEntries],
      ({ ip, hostname }) => `${ip} ${hostname}`,
    );
  }

  private listServices(): ResolvedService[] {
    const txtRecords = this.listRecords('TXT');
    const services = this.listRecords('SRV').flatMap(({ name, target, port }) => {
      const instance = parseInstanceName(name);
      const txt = txtRecords.find((record) => isSameName(record.name, name))?.txt ?? {};
      return instance ? [{ ...instance, hostname: target, port, txt }] : [];
    });

    // Apple devices send `_device-info` as a lone TXT record, named after another of their services.
    const deviceInfoServices = txtRecords.flatMap(({ name, txt }) => {
      const instance = parseInstanceName(name);
      if (instance?.serviceType !== '_device-info._tcp') return [];
      const owner = services.find(({ instanceName }) => instanceName === instance.instanceName);
      return owner ? [{ ...owner, ...instance, txt }] : [];
    });
    return [...services, ...deviceInfoServices];
  }
}
