import { execa } from 'execa';

/** Runs `command` in this terminal and stops it on exit. The result resolves even if it fails. */
export function spawnCommand(command, args, { cwd, env }, onExit) {
  const subprocess = execa(command, args, {
    cwd,
    env,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  onExit(async () => {
    subprocess.kill();
    await subprocess;
  });
  return subprocess;
}
