/** Accounts of the demo organization. They exist only in seeded databases. */
const DEMO_LOGINS = {
  admin: { email: 'admin@example.com', password: 'jumpbag-demo' },
  member: { email: 'medic@example.com', password: 'jumpbag-demo' },
};

module.exports = { DEMO_LOGINS };
