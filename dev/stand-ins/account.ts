import { randomBytes } from 'node:crypto';

import type { Content, ContentStore } from './content-store';
import { getOrMake } from '../../src/lib/collections';

export const ROOT_ID = 'root';

export interface StoredNode {
  id: string;
  parentId: string | null;
  name: string;
  /** Null for a folder. */
  content: Content | null;
  isTrashed: boolean;
  createdAt: number;
}

export interface AccountFaults {
  isFull: boolean;
  /** Listings return at most this many items per page, and every second page is empty. */
  pageSize: number | null;
  /** Drive only: items younger than this are missing from listings. */
  listingLagMs: number;
  /** Drive only: writes above this rate, averaged over 10 seconds, are rejected. */
  maxWritesPerSecond: number | null;
  latencyMs: number;
}

export interface AccountSnapshot {
  email: string;
  accessTokens: string[];
  refreshTokens: string[];
  nodes: StoredNode[];
}

export function generateId(): string {
  return randomBytes(15).toString('base64url');
}

/** The tokens, injected faults and file tree of one account at a stand-in provider. */
export class Account {
  readonly email: string;
  readonly accessTokens: Set<string>;
  readonly refreshTokens: Set<string>;
  readonly root: StoredNode = {
    id: ROOT_ID,
    parentId: null,
    name: '',
    content: null,
    isTrashed: false,
    createdAt: 0,
  };
  readonly faults: AccountFaults = {
    isFull: false,
    pageSize: null,
    listingLagMs: 0,
    maxWritesPerSecond: null,
    latencyMs: 0,
  };

  private readonly nodesById = new Map<string, StoredNode>();
  private readonly childrenByParentId = new Map<string | null, Set<StoredNode>>();

  constructor(
    readonly contentStore: ContentStore,
    snapshot: AccountSnapshot,
  ) {
    this.email = snapshot.email;
    this.accessTokens = new Set(snapshot.accessTokens);
    this.refreshTokens = new Set(snapshot.refreshTokens);
    for (const node of snapshot.nodes) this.indexNode(node);
  }

  toSnapshot(): AccountSnapshot {
    return {
      email: this.email,
      accessTokens: [...this.accessTokens],
      refreshTokens: [...this.refreshTokens],
      nodes: this.listNodes(),
    };
  }

  revokeTokens(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  getNode(id: string | null): StoredNode | undefined {
    return id === ROOT_ID ? this.root : this.nodesById.get(id ?? '');
  }

  /** Excludes the root. */
  listNodes(): StoredNode[] {
    return [...this.nodesById.values()];
  }

  listChildren(parentId: string): StoredNode[] {
    return [...(this.childrenByParentId.get(parentId) ?? [])];
  }

  getPath(node: StoredNode): string {
    const parent = this.getNode(node.parentId);
    return parent ? `${this.getPath(parent)}/${node.name}` : '';
  }

  isInTrash(node: StoredNode): boolean {
    const parent = this.getNode(node.parentId);
    return node.isTrashed || (parent !== undefined && this.isInTrash(parent));
  }

  createNode(
    parentId: string,
    name: string,
    content: Content | null,
    id = generateId(),
  ): StoredNode {
    return this.indexNode({ id, parentId, name, content, isTrashed: false, createdAt: Date.now() });
  }

  moveNode(node: StoredNode, parentId: string): void {
    this.childrenByParentId.get(node.parentId)?.delete(node);
    node.parentId = parentId;
    this.indexNode(node);
  }

  deleteNode(node: StoredNode): void {
    for (const child of this.listChildren(node.id)) this.deleteNode(child);
    this.nodesById.delete(node.id);
    this.childrenByParentId.get(node.parentId)?.delete(node);
    if (node.content) this.contentStore.deleteContent(node.content);
  }

  private indexNode(node: StoredNode): StoredNode {
    this.nodesById.set(node.id, node);
    getOrMake(this.childrenByParentId, node.parentId, () => new Set()).add(node);
    return node;
  }
}
