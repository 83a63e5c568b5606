/** Test logins. They exist only in the Auth emulator. */
export const TEST_LOGINS = {
  Fan: 'corner_three',
  'Second fan': 'first_season',
  Creator: 'baseline_bea',
  Moderator: 'crew_chief',
};

export const uidOf = (handle: string) => handle.replaceAll('_', '-');

export const credentialsOf = (handle: string) => ({
  email: `${handle}@highpost.example`,
  password: 'invented',
});
