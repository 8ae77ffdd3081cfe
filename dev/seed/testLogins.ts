export interface TestLogin {
  displayName: string;
  email: string;
  phone: string;
  description: string;
}

export const TEST_PASSWORD = 'nearwell-dev';

export const OWNER_LOGIN: TestLogin = {
  displayName: 'Laura',
  email: 'laura@example.com',
  phone: '+34600000001',
  description: 'Owner of three devices',
};

export const MEMBER_LOGIN: TestLogin = {
  displayName: 'Marc',
  email: 'marc@example.com',
  phone: '+34600000002',
  description: 'Member of the same three',
};

export const EMPTY_LOGIN: TestLogin = {
  displayName: 'Anna',
  email: 'anna@example.com',
  phone: '+34600000003',
  description: 'No device yet',
};

export const TEST_LOGINS = [OWNER_LOGIN, MEMBER_LOGIN, EMPTY_LOGIN];
