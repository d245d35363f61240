import { memoize } from 'es-toolkit';

import BONJOUR_SERVICE_TYPES from '@/config/bonjourServiceTypes.json';
import {
  createReverseQuestion,
  decodeDnsResponse,
  type DnsQuestion,
  encodeDnsQuery,
} from '@/scanner/protocols/dns';
import {
  MDNS_MULTICAST_IP,
  MDNS_PORT,
  MdnsRecordSet,
  SERVICE_ENUMERATION_QUESTION,
} from '@/scanner/protocols/mdns';
import type { ScanContext } from '@/scanner/scanContext';
import type { Datagram } from '@/types/sockets';

import type { EvidenceSource } from './EvidenceSource';
import { openSweepChannel } from './udpChannel';

const MAX_QUESTIONS_PER_HOST = 96;

const MULTICAST_QUESTIONS: DnsQuestion[] = [
  SERVICE_ENUMERATION_QUESTION,
  ...BONJOUR_SERVICE_TYPES.map((type) => ({ type: 'PTR' as const, name: `${type}.local` })),
];

/** Queries from an ephemeral port, so responders reply by unicast (RFC 6762, section 6.7). */
export async function openMdnsSource(context: ScanContext): Promise<EvidenceSource> {
  const { registry, responderTasks } = context;
  const getHostState = memoize((_ip: string) => ({
    records: new MdnsRecordSet(),
    questionKeys: new Set<string>(),
  }));

  function sendQuestionOnce(ip: string, question: DnsQuestion): void {
    const { records, questionKeys } = getHostState(ip);
    const key = `${question.type} ${question.name}`;
    if (questionKeys.has(key) || questionKeys.size >= MAX_QUESTIONS_PER_HOST) return;

    questionKeys.add(key);
    responderTasks.addTask(
      channel.requestAnswer(ip, encodeDnsQuery(question), () => records.hasAnswer(question)),
    );
  }

  function handleReply({ ip, payload }: Datagram): void {
    const { records } = getHostState(ip);
    const hasNewRecords = records.addRecords(decodeDnsResponse(payload)?.records ?? []);
    if (!hasNewRecords) return;

    for (const owner of records.listHostClues((address) => registry.isTarget(address))) {
      registry.recordClues(owner.ip, owner.clues);
    }
    records.listUnansweredQuestions().forEach((question) => sendQuestionOnce(ip, question));
  }

  const channel = await openSweepChannel(context, {
    method: 'mdns',
    port: MDNS_PORT,
    encodeRequest: (ip) => encodeDnsQuery(createReverseQuestion(ip)),
    onReply: handleReply,
  });

  return {
    probeAddress: channel.probeAddress,
    probeMulticastGroup() {
      for (const question of MULTICAST_QUESTIONS) {
        channel.sendPayload(MDNS_MULTICAST_IP, encodeDnsQuery(question));
      }
    },
    async inspectHost(ip) {
      // Some embedded responders ignore reverse lookups, so every host is asked for its services.
      sendQuestionOnce(ip, SERVICE_ENUMERATION_QUESTION);
      const question = createReverseQuestion(ip);
      await channel.repeatUnlessAnswered(ip, encodeDnsQuery(question), () =>
        getHostState(ip).records.hasAnswer(question),
      );
    },
    close: channel.close,
  };
}
