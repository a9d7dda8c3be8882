export const OPERATOR = { email: 'omar@example.com', displayName: 'Omar Haddad', role: 'operator' };

export const SECOND_OPERATOR = {
  email: 'mei@example.com',
  displayName: 'Mei Tanaka',
  role: 'operator',
};

export const SUPERVISOR = {
  email: 'sara@example.com',
  displayName: 'Sara Lindqvist',
  role: 'supervisor',
};

export const DEMO_USERS = [OPERATOR, SECOND_OPERATOR, SUPERVISOR];
