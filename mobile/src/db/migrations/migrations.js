// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_core_tables.sql';
import m0001 from './0001_add_check_ins_and_recurrence.sql';
import m0002 from './0002_create_generation_requests.sql';
import m0003 from './0003_add_substep_outcomes.sql';
import m0004 from './0004_create_letters.sql';
import m0005 from './0005_create_photos.sql';
import m0006 from './0006_add_sync_state.sql';
import m0007 from './0007_create_photo_tombstones.sql';
import m0008 from './0008_index_session_progress.sql';
import m0009 from './0009_create_deferred_completions.sql';
import m0010 from './0010_index_plan_abandonments.sql';
import m0011 from './0011_create_photo_versions.sql';
import m0012 from './0012_drop_photo_tombstones.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008,
m0009,
m0010,
m0011,
m0012
    }
  }
  