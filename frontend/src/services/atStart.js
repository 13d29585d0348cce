// A module runs when it is first used. These must run at every start, used or not: they define the
// background task, and name what a sign-out has to wipe, which an earlier run may have left.
import './files/attachments';
import './files/downloads';
import './files/handOver';
import './push/alarms';
import './push/background';
