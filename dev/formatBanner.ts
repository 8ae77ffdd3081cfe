import { DEV_PORTS } from './ports';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';

export function formatBanner(gatewayToken: string): string {
  const loginLines = TEST_LOGINS.map(
    ({ email, description }) => `    ${email.padEnd(22)}${description}`,
  );
  return `
  Nearwell is running. Open http://localhost:${DEV_PORTS.simulator}

    Simulator and app     http://localhost:${DEV_PORTS.simulator}
    App alone             http://localhost:${DEV_PORTS.preview}
    Metro for a phone     http://localhost:${DEV_PORTS.phone}
    API                   http://127.0.0.1:${DEV_PORTS.api}
    Gateway token         ${gatewayToken}

  Test logins, all with the password ${TEST_PASSWORD}

${loginLines.join('\n')}

  Ctrl-C stops everything.
`;
}
