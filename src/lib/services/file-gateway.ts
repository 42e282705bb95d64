export type FileGateway = Record<string, never>;
