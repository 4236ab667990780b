import { createServer, type Socket } from "node:net";
import { listen, type ListenOptions } from "../listen";
import { createAuthenticator, type AuthenticationOptions } from "./authenticator";
import { createProjectorModel, type ProjectorModel, type ProjectorModelOptions } from "./model";

const IDLE_TIMEOUT_MS = 30_000;
const MAX_LINE_LENGTH = 1024;

/** The ways in which real projectors depart from the standard. */
export interface ProjectorDeviations {
  /** Accepts connections and sends nothing. */
  isSilent?: boolean;
  isLowerCase?: boolean;
  /** Surrounds each line with NUL bytes and an extra line feed. */
  isPadded?: boolean;
  /** Sends `%1POWR=0` before each response to a set command. */
  sendsUnsolicitedPower?: boolean;
  closesAfterCommand?: boolean;
  acceptsOneConnection?: boolean;
  /** Real projectors take up to 2 s. */
  rejectionDelayMs?: number;
  /** The value to answer instead of executing a command, for example `{ "AVMT ?": "ERR3" }`. Null is silence. */
  responses?: Record<string, string | null>;
  /** Returns the text to send instead of a line and its terminator. */
  alterOutput?(output: string): string;
}

export interface FakeProjectorOptions extends ListenOptions, AuthenticationOptions, ProjectorModelOptions {
  deviations?: ProjectorDeviations;
}

export interface FakeProjector {
  port: number;
  state: ProjectorModel["state"];
  /** Writable; a change applies to the next connection. */
  authentication: AuthenticationOptions;
  /** Writable. */
  deviations: ProjectorDeviations;
  /** Every authenticated command, such as "POWR ?". */
  commands: string[];
  connections: { totalCount: number; open: Set<Socket> };
  stop(): Promise<void>;
}

export async function startFakeProjector(options: FakeProjectorOptions = {}): Promise<FakeProjector> {
  const model = createProjectorModel(options);
  const authentication = { password: options.password, method: options.method };
  const deviations = { ...options.deviations };
  const commands: string[] = [];
  const connections = { totalCount: 0, open: new Set<Socket>() };

  function sendLine(socket: Socket, line: string): void {
    if (deviations.isSilent || !socket.writable) return;
    const text = deviations.isLowerCase ? line.toLowerCase() : line;
    const output = deviations.isPadded ? `\0${text}\r\n\0` : `${text}\r`;
    socket.write(deviations.alterOutput?.(output) ?? output);
  }

  function answerCommand(socket: Socket, line: string): void {
    const [, name, parameter] = /^%1([A-Z0-9]{4}) (.+)$/.exec(line) ?? [];
    if (name === undefined || parameter === undefined) return;
    const command = `${name} ${parameter}`;
    commands.push(command);
    const override = deviations.responses?.[command];
    if (override === null) return;
    if (deviations.sendsUnsolicitedPower && parameter !== "?") sendLine(socket, "%1POWR=0");
    sendLine(socket, `%1${name}=${override ?? model.execute(name, parameter)}`);
    if (deviations.closesAfterCommand) socket.end();
  }

  function rejectClient(socket: Socket): void {
    const timer = setTimeout(() => {
      sendLine(socket, "PJLINK ERRA");
      socket.end();
    }, deviations.rejectionDelayMs ?? 0);
    socket.once("close", () => clearTimeout(timer));
  }

  function serveClient(socket: Socket): void {
    const authenticator = createAuthenticator(authentication);
    let bufferedText = "";
    socket.setEncoding("utf8").on("data", (text: string) => {
      const lines = (bufferedText + text).split("\r");
      bufferedText = lines.pop() ?? "";
      if (bufferedText.length > MAX_LINE_LENGTH) socket.destroy();
      for (const line of lines) {
        if (!socket.writable) return;
        const result = authenticator.receiveLine(line);
        if (result === null) rejectClient(socket);
        else if ("reply" in result) sendLine(socket, result.reply);
        else answerCommand(socket, result.command);
      }
    });
    sendLine(socket, authenticator.greeting);
  }

  const server = createServer({ noDelay: true }, (socket) => {
    connections.totalCount += 1;
    socket.on("error", () => socket.destroy());
    if (deviations.acceptsOneConnection && connections.open.size > 0) return void socket.destroy();
    connections.open.add(socket);
    socket.on("close", () => connections.open.delete(socket));
    socket.setTimeout(IDLE_TIMEOUT_MS, () => socket.destroy());
    serveClient(socket);
  });

  return {
    port: await listen(server, options),
    state: model.state,
    authentication,
    deviations,
    commands,
    connections,
    async stop() {
      model.stop();
      connections.open.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
