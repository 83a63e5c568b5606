import {claimHandle} from '../../functions/src/account/users';
import type {Server} from '../../functions/src/shared/server';
import {credentialsOf, uidOf} from './logins';

/** Invented fans, who fill the feed and the chat. */
export const CROWD =
  'north_loop seafoam_sam and_one_ana elbow_jumper boxout_bri rim_runner pick_n_pop section_112 glass_cleaner full_court_jo swish_kay zone_buster late_whistle bench_mob euro_step_em high_arc coach_tape weakside_wen dime_dropper row_f_mom shot_clock_cy hoop_stats_hal new_to_hoops floater_flo'.split(
    ' ',
  );

export async function createFan(
  server: Server,
  handle: string,
): Promise<string> {
  const uid = uidOf(handle);
  await server.auth.createUser({uid, ...credentialsOf(handle)});
  await claimHandle(server, uid, handle);
  return uid;
}
