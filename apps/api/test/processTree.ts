import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Omits zombies, which have ended. */
export async function listRunningProcesses() {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,stat=,comm=']);
  return stdout
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parentPid, , command]) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
      command,
    }));
}

function listDescendants(processes, ancestorPid) {
  return processes
    .filter(({ parentPid }) => parentPid === ancestorPid)
    .flatMap((child) => [child, ...listDescendants(processes, child.pid)]);
}

/** Returns the ids of the encoding ffmpeg process below `workerPid`, and of its parent, which draws. */
export async function findEncoder(workerPid) {
  const ffmpeg = listDescendants(await listRunningProcesses(), workerPid).find(
    ({ command, parentPid }) => command.endsWith('ffmpeg') && parentPid !== workerPid,
  );
  return ffmpeg && { ffmpegPid: ffmpeg.pid, videoPid: ffmpeg.parentPid };
}
