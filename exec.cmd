@rem Long-running npm scripts start with `exec`, so that npm's signals reach the process itself.
@rem cmd.exe has no such command, and runs this file instead.
@%*
