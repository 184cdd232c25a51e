CREATE TABLE `agreements` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`farmer_id` text GENERATED ALWAYS AS (json_extract(data, '$.farmerId')) STORED NOT NULL,
	`season_id` text GENERATED ALWAYS AS (json_extract(data, '$.seasonId')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `agreements_by_farmer_id` ON `agreements` (`farmer_id`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_by_status` ON `customers` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) STORED NOT NULL,
	`season_id` text GENERATED ALWAYS AS (json_extract(data, '$.seasonId')) STORED,
	`amount_hundredths` integer GENERATED ALWAYS AS (CAST(round(json_extract(data, '$.amount') * 100) AS INTEGER)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`date`);--> statement-breakpoint
CREATE TABLE `farmers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `farmers_by_status` ON `farmers` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`parcel_id` text GENERATED ALWAYS AS (json_extract(data, '$.parcelId')) STORED NOT NULL,
	`season_id` text GENERATED ALWAYS AS (json_extract(data, '$.seasonId')) STORED NOT NULL,
	`product_id` text GENERATED ALWAYS AS (json_extract(data, '$.productId')) STORED NOT NULL,
	`state` text GENERATED ALWAYS AS (json_extract(data, '$.state')) STORED NOT NULL,
	`created_at` text GENERATED ALWAYS AS (json_extract(data, '$.createdAt')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobs_by_parcel_id` ON `jobs` (`parcel_id`);--> statement-breakpoint
CREATE INDEX `jobs_by_state` ON `jobs` (`state`,`created_at`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`party_type` text GENERATED ALWAYS AS (json_extract(data, '$.partyType')) STORED NOT NULL,
	`party_id` text GENERATED ALWAYS AS (json_extract(data, '$.partyId')) STORED NOT NULL,
	`ref_id` text GENERATED ALWAYS AS (json_extract(data, '$.refId')) STORED,
	`reversed_entry_id` text GENERATED ALWAYS AS (json_extract(data, '$.reversedEntryId')) STORED,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) STORED NOT NULL,
	`due_date` text GENERATED ALWAYS AS (json_extract(data, '$.dueDate')) STORED,
	`created_at` text GENERATED ALWAYS AS (json_extract(data, '$.createdAt')) STORED NOT NULL,
	`amount_hundredths` integer GENERATED ALWAYS AS (CAST(round(json_extract(data, '$.amount') * 100) AS INTEGER)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_by_party_id` ON `ledger_entries` (`party_id`,`date`,`amount_hundredths`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_ref_id` ON `ledger_entries` (`ref_id`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_reversed_entry_id` ON `ledger_entries` (`reversed_entry_id`);--> statement-breakpoint
CREATE TABLE `machines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `machines_by_status` ON `machines` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`created_at` text GENERATED ALWAYS AS (json_extract(data, '$.createdAt')) STORED NOT NULL,
	`read_at` text GENERATED ALWAYS AS (json_extract(data, '$.readAt')) STORED
);
--> statement-breakpoint
CREATE INDEX `notifications_by_created_at` ON `notifications` (`created_at`);--> statement-breakpoint
CREATE INDEX `notifications_by_read_at` ON `notifications` (`read_at`);--> statement-breakpoint
CREATE TABLE `panic_events` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`at` text GENERATED ALWAYS AS (json_extract(data, '$.at')) STORED NOT NULL,
	`resolved_at` text GENERATED ALWAYS AS (json_extract(data, '$.resolvedAt')) STORED
);
--> statement-breakpoint
CREATE TABLE `parcels` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL,
	`farmer_id` text GENERATED ALWAYS AS (json_extract(data, '$.farmerId')) STORED NOT NULL,
	`area_m_2` integer GENERATED ALWAYS AS (json_extract(data, '$.areaM2')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `parcels_by_status` ON `parcels` (`status`,`sort_key`);--> statement-breakpoint
CREATE INDEX `parcels_by_farmer_id` ON `parcels` (`farmer_id`,`status`);--> statement-breakpoint
CREATE TABLE `production_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) STORED NOT NULL,
	`logged_at` text GENERATED ALWAYS AS (json_extract(data, '$.loggedAt')) STORED NOT NULL,
	`voided_at` text GENERATED ALWAYS AS (json_extract(data, '$.voidedAt')) STORED,
	`qty_hundredths` integer GENERATED ALWAYS AS (CAST(round(json_extract(data, '$.qty') * 100) AS INTEGER)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `production_logs_by_job_id` ON `production_logs` (`job_id`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `products_by_status` ON `products` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `seasons` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL,
	`product_id` text GENERATED ALWAYS AS (json_extract(data, '$.productId')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `seasons_by_status` ON `seasons` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `shipments` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`source_id` text GENERATED ALWAYS AS (json_extract(data, '$.sourceId')) STORED NOT NULL,
	`dest_id` text GENERATED ALWAYS AS (json_extract(data, '$.destId')) STORED NOT NULL,
	`product_id` text GENERATED ALWAYS AS (json_extract(data, '$.productId')) STORED NOT NULL,
	`season_id` text GENERATED ALWAYS AS (json_extract(data, '$.seasonId')) STORED,
	`driver_id` text GENERATED ALWAYS AS (json_extract(data, '$.driverId')) STORED,
	`state` text GENERATED ALWAYS AS (json_extract(data, '$.state')) STORED NOT NULL,
	`loaded_at` text GENERATED ALWAYS AS (json_extract(data, '$.loadedAt')) STORED NOT NULL,
	`delivered_at` text GENERATED ALWAYS AS (json_extract(data, '$.deliveredAt')) STORED,
	`reversed_at` text GENERATED ALWAYS AS (json_extract(data, '$.reversedAt')) STORED,
	`qty_hundredths` integer GENERATED ALWAYS AS (CAST(round(json_extract(data, '$.qty') * 100) AS INTEGER)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shipments_by_loaded_at` ON `shipments` (`loaded_at`);--> statement-breakpoint
CREATE INDEX `shipments_by_source_id` ON `shipments` (`source_id`);--> statement-breakpoint
CREATE INDEX `shipments_by_dest_id` ON `shipments` (`dest_id`,`loaded_at`);--> statement-breakpoint
CREATE INDEX `shipments_by_state` ON `shipments` (`state`,`loaded_at`);--> statement-breakpoint
CREATE TABLE `stacks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL,
	`warehouse_id` text GENERATED ALWAYS AS (json_extract(data, '$.warehouseId')) STORED NOT NULL,
	`product_id` text GENERATED ALWAYS AS (json_extract(data, '$.productId')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stacks_by_status` ON `stacks` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`stack_id` text GENERATED ALWAYS AS (json_extract(data, '$.stackId')) STORED NOT NULL,
	`ref_id` text GENERATED ALWAYS AS (json_extract(data, '$.refId')) STORED NOT NULL,
	`at` text GENERATED ALWAYS AS (json_extract(data, '$.at')) STORED NOT NULL,
	`qty_delta_hundredths` integer GENERATED ALWAYS AS (CAST(round(json_extract(data, '$.qtyDelta') * 100) AS INTEGER)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_movements_by_stack_id` ON `stock_movements` (`stack_id`,`at`);--> statement-breakpoint
CREATE INDEX `stock_movements_by_ref_id` ON `stock_movements` (`ref_id`);--> statement-breakpoint
CREATE TABLE `warehouses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text GENERATED ALWAYS AS (json_extract(data, '$.name')) STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) STORED NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `warehouses_by_status` ON `warehouses` (`status`,`sort_key`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`input` text NOT NULL,
	`created_at` text NOT NULL,
	`base_version` integer NOT NULL,
	`status` text NOT NULL,
	`error` text,
	`settled_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_status` ON `outbox` (`status`,`settled_at`);--> statement-breakpoint
CREATE TABLE `snapshots` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`data` text,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `staged_pages` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`collection` text NOT NULL,
	`rows_json` text NOT NULL,
	`deleted_ids_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`client_id` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`staged_cursor` text,
	`is_reset_staged` integer DEFAULT false NOT NULL,
	`last_synced_at` text
);
