export const DEMO_LOGINS = {
  pro: { label: 'Pro athlete', email: 'pro@example.com', pro: true, editor: false },
  free: { label: 'Free athlete', email: 'free@example.com', pro: false, editor: false },
  editor: { label: 'Catalogue editor', email: 'editor@example.com', pro: false, editor: true },
};
