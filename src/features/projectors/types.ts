export interface ProjectorInput {
  name: string;
  host: string;
  port: number;
  password: string | null;
}

export interface Projector extends Omit<ProjectorInput, "password"> {
  /** Unique within a venue only. */
  id: string;
  hasPassword: boolean;
}

export type ProjectorWithPassword = Projector & ProjectorInput;
