import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  gatewayMessages: Counter<'status'>;
  pushAttempts: Counter<'platform' | 'result'>;
  pushLatencySeconds: Histogram<'priority'>;
  oldestPushAgeSeconds: Gauge<'priority'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  return {
    registry,
    gatewayMessages: new Counter({
      name: 'nearwell_gateway_messages_total',
      help: 'Gateway messages, by ingest result',
      labelNames: ['status'],
      registers: [registry],
    }),
    pushAttempts: new Counter({
      name: 'nearwell_push_attempts_total',
      help: 'Delivery attempts, by platform and result',
      labelNames: ['platform', 'result'],
      registers: [registry],
    }),
    pushLatencySeconds: new Histogram({
      name: 'nearwell_push_latency_seconds',
      help: 'Time from the cause of a push, such as an alert, until the push channel accepted it',
      labelNames: ['priority'],
      buckets: [0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60, 300],
      registers: [registry],
    }),
    oldestPushAgeSeconds: new Gauge({
      name: 'nearwell_oldest_undelivered_push_age_seconds',
      help: 'Age of the oldest delivery in the outbox; 0 when the outbox is empty',
      labelNames: ['priority'],
      registers: [registry],
    }),
  };
}
