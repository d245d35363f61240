import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { uniq } from 'es-toolkit';

import { RESPONDING_HOSTS } from './expectedHosts';
import { TestLan } from './TestLan';

const lan = new TestLan();

describe('a completed scan', () => {
  let trace;
  before(() => {
    trace = lan.traceScan();
  });

  function listOtherPortStates(ip) {
    const { ports } = trace.hosts.find((host) => host.ip === ip);
    return uniq(ports.map(({ state }) => state)).filter((state) => state !== 'open');
  }

  it('has 32 connections in flight at its peak', () => {
    assert.equal(trace.peakConnectionCount, 32);
  });

  it('distinguishes closed ports from filtered ones', () => {
    assert.deepEqual(
      RESPONDING_HOSTS.map(({ ip }) => [ip, listOtherPortStates(ip)]),
      RESPONDING_HOSTS.map(({ ip, otherPortState }) => [ip, [otherPortState]]),
    );
  });

  it('leaves no socket open', () => {
    assert.equal(trace.openSocketCount, 0);
  });
});

describe('a cancelled scan', () => {
  const CANCEL_HOST_COUNT = 5;
  let trace;
  before(() => {
    trace = lan.traceScan({ cancelAtHostCount: CANCEL_HOST_COUNT });
  });

  it('is saved as cancelled', () => {
    assert.equal(trace.status, 'cancelled');
  });

  it('keeps the hosts that had responded', () => {
    assert.ok(trace.hosts.length >= CANCEL_HOST_COUNT, `host count is ${trace.hosts.length}`);
  });

  it('leaves no socket open', () => {
    assert.notEqual(trace.cancellation.openSocketCount, 0);
    assert.equal(trace.openSocketCount, 0);
  });
});
