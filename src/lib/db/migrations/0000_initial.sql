CREATE TABLE `entry_flags` (
	`vault_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`flag` text NOT NULL,
	PRIMARY KEY(`vault_id`, `entry_id`, `flag`),
	FOREIGN KEY (`vault_id`) REFERENCES `vault_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `preview_uploads` (
	`vault_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`blob_name` text NOT NULL,
	PRIMARY KEY(`vault_id`, `entry_id`),
	FOREIGN KEY (`vault_id`) REFERENCES `vault_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `provider_accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`provider` text NOT NULL,
	`label` text NOT NULL,
	`remote_id` text NOT NULL,
	`is_linked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sealed_indexes` (
	`vault_id` text PRIMARY KEY NOT NULL,
	`sealed` blob NOT NULL,
	FOREIGN KEY (`vault_id`) REFERENCES `vault_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`auto_lock_minutes` integer DEFAULT 5 NOT NULL,
	`wifi_only` integer DEFAULT false NOT NULL,
	`sort_by` text DEFAULT 'date' NOT NULL,
	`sort_descending` integer DEFAULT true NOT NULL,
	`layout` text DEFAULT 'list' NOT NULL,
	`has_seen_originals_notice` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_checkpoints` (
	`vault_id` text PRIMARY KEY NOT NULL,
	`commit_count` integer NOT NULL,
	`published_commit_count` integer NOT NULL,
	`merged_copy` text,
	`deleted_removal_count` integer NOT NULL,
	`last_sweep_at` integer NOT NULL,
	`initial_index` blob,
	FOREIGN KEY (`vault_id`) REFERENCES `vault_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `transfers` (
	`id` text PRIMARY KEY NOT NULL,
	`vault_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`direction` text NOT NULL,
	`state` text NOT NULL,
	`upload_stage` text,
	`is_pinned` integer NOT NULL,
	`blob_name` text NOT NULL,
	`blob_length` integer NOT NULL,
	`bytes_done` integer NOT NULL,
	`resume_state` text,
	`error` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`vault_id`) REFERENCES `vault_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `uncommitted_blobs` (
	`vault_id` text NOT NULL,
	`blob_name` text NOT NULL,
	PRIMARY KEY(`vault_id`, `blob_name`),
	FOREIGN KEY (`vault_id`) REFERENCES `vault_refs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vault_refs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`location` text NOT NULL,
	`provider_account_id` text,
	`remote_folder_id` text,
	`local_path` text NOT NULL,
	`last_sync_at` integer,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`last_backup_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`provider_account_id`) REFERENCES `provider_accounts`(`id`) ON UPDATE no action ON DELETE no action
);
