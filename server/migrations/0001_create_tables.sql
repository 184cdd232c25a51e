CREATE TABLE "group_versions" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failed_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"farmer_id" uuid NOT NULL,
	"season_id" uuid NOT NULL,
	"parcel_ids" uuid[] NOT NULL,
	"contracted_m_2" numeric(11, 2) NOT NULL,
	"price_per_m_2" numeric NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"currency" text NOT NULL,
	"payment_direction" text NOT NULL,
	"notes" text,
	"created_at" timestamp with time zone NOT NULL,
	"cancelled_at" timestamp with time zone,
	CONSTRAINT "agreements_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "farmers" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"phone" text,
	"notes" text,
	CONSTRAINT "farmers_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"parcel_id" uuid NOT NULL,
	"season_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"machine_ids" uuid[] NOT NULL,
	"operator_ids" uuid[] NOT NULL,
	"former_operator_ids" uuid[] NOT NULL,
	"state" text NOT NULL,
	"produced_qty" numeric(11, 2) NOT NULL,
	"planned_date" date,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"finished_at" timestamp with time zone,
	CONSTRAINT "jobs_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "jobs_nonnegative_produced_qty" CHECK (produced_qty >= 0)
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"farmer_id" uuid NOT NULL,
	"source" text NOT NULL,
	"registry_ref" jsonb,
	"geometry" geometry(Polygon, 4326) NOT NULL,
	"area_m_2" bigint NOT NULL,
	"merged_from" uuid[] NOT NULL,
	CONSTRAINT "parcels_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "parcels_valid_geometry" CHECK (ST_IsValid(geometry))
);
--> statement-breakpoint
CREATE TABLE "production_logs" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"job_id" uuid NOT NULL,
	"qty" numeric(11, 2) NOT NULL,
	"machine_id" uuid,
	"member_id" uuid NOT NULL,
	"logged_at" timestamp with time zone NOT NULL,
	"is_late" boolean NOT NULL,
	"voided_at" timestamp with time zone,
	CONSTRAINT "production_logs_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "production_logs_positive_qty" CHECK (qty > 0)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"unit" text NOT NULL,
	CONSTRAINT "products_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"product_id" uuid NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "seasons_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "seasons_ordered_dates" CHECK ("start" <= "end")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"area_unit" text NOT NULL,
	"emergency_number" text NOT NULL,
	CONSTRAINT "groups_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "groups_id_is_group_id" CHECK (id = group_id)
);
--> statement-breakpoint
CREATE TABLE "machines" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"type" text NOT NULL,
	"plate" text,
	CONSTRAINT "machines_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"user_id" uuid,
	"display_name" text,
	"role" text NOT NULL,
	"permissions" text[] NOT NULL,
	"sharing_location" boolean NOT NULL,
	"status" text NOT NULL,
	"phone" text,
	"machine_id" uuid,
	CONSTRAINT "members_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "notifications_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "panic_events" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"member_id" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"at" timestamp with time zone NOT NULL,
	"acknowledged_member_ids" uuid[] NOT NULL,
	"resolved_by" uuid,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "panic_events_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"error" jsonb,
	CONSTRAINT "mutation_results_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "restore_epochs" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"group_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "tombstones_group_id_collection_id_pk" PRIMARY KEY("group_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"tax_no" text,
	"phone" text,
	CONSTRAINT "customers_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"date" date NOT NULL,
	"category" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"season_id" uuid,
	"machine_id" uuid,
	"note" text,
	CONSTRAINT "expenses_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"party_type" text NOT NULL,
	"party_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"ref_id" uuid,
	"date" date NOT NULL,
	"note" text,
	"method" text,
	"cheque_no" text,
	"due_date" date,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reversed_entry_id" uuid,
	CONSTRAINT "ledger_entries_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"plate" text NOT NULL,
	"driver_id" uuid,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"dest_type" text NOT NULL,
	"dest_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"season_id" uuid,
	"qty" numeric(11, 2) NOT NULL,
	"unit_price" numeric(14, 2),
	"price_unit" text NOT NULL,
	"state" text NOT NULL,
	"loaded_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"delivered_at" timestamp with time zone,
	"reversed_at" timestamp with time zone,
	"gross_kg" numeric(11, 2),
	"tare_kg" numeric(11, 2),
	"ticket_no" text,
	CONSTRAINT "shipments_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "shipments_positive_qty" CHECK (qty > 0)
);
--> statement-breakpoint
CREATE TABLE "stacks" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" numeric(11, 2) NOT NULL,
	CONSTRAINT "stacks_group_id_id_pk" PRIMARY KEY("group_id","id"),
	CONSTRAINT "stacks_nonnegative_qty" CHECK (qty >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"stack_id" uuid NOT NULL,
	"qty_delta" numeric(11, 2) NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"reason" text,
	"expected_qty" numeric(11, 2),
	"note" text,
	"created_by" uuid NOT NULL,
	CONSTRAINT "stock_movements_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"location" jsonb NOT NULL,
	CONSTRAINT "warehouses_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "farmer_id_fk" FOREIGN KEY ("group_id","farmer_id") REFERENCES "public"."farmers"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "season_id_fk" FOREIGN KEY ("group_id","season_id") REFERENCES "public"."seasons"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "farmers" ADD CONSTRAINT "farmers_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "parcel_id_fk" FOREIGN KEY ("group_id","parcel_id") REFERENCES "public"."parcels"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "season_id_fk" FOREIGN KEY ("group_id","season_id") REFERENCES "public"."seasons"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "product_id_fk" FOREIGN KEY ("group_id","product_id") REFERENCES "public"."products"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "farmer_id_fk" FOREIGN KEY ("group_id","farmer_id") REFERENCES "public"."farmers"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_logs" ADD CONSTRAINT "production_logs_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_logs" ADD CONSTRAINT "job_id_fk" FOREIGN KEY ("group_id","job_id") REFERENCES "public"."jobs"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_logs" ADD CONSTRAINT "machine_id_fk" FOREIGN KEY ("group_id","machine_id") REFERENCES "public"."machines"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "production_logs" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."members"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "seasons_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seasons" ADD CONSTRAINT "product_id_fk" FOREIGN KEY ("group_id","product_id") REFERENCES "public"."products"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "machines" ADD CONSTRAINT "machines_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "machine_id_fk" FOREIGN KEY ("group_id","machine_id") REFERENCES "public"."machines"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."members"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panic_events" ADD CONSTRAINT "panic_events_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panic_events" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("group_id","member_id") REFERENCES "public"."members"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "season_id_fk" FOREIGN KEY ("group_id","season_id") REFERENCES "public"."seasons"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "machine_id_fk" FOREIGN KEY ("group_id","machine_id") REFERENCES "public"."machines"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "driver_id_fk" FOREIGN KEY ("group_id","driver_id") REFERENCES "public"."members"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "product_id_fk" FOREIGN KEY ("group_id","product_id") REFERENCES "public"."products"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "season_id_fk" FOREIGN KEY ("group_id","season_id") REFERENCES "public"."seasons"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stacks" ADD CONSTRAINT "stacks_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stacks" ADD CONSTRAINT "warehouse_id_fk" FOREIGN KEY ("group_id","warehouse_id") REFERENCES "public"."warehouses"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stacks" ADD CONSTRAINT "product_id_fk" FOREIGN KEY ("group_id","product_id") REFERENCES "public"."products"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stack_id_fk" FOREIGN KEY ("group_id","stack_id") REFERENCES "public"."stacks"("group_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warehouses" ADD CONSTRAINT "warehouses_group_id_group_versions_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."group_versions"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "failed_attempts_expires_at_index" ON "failed_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_expires_at_index" ON "refresh_tokens" USING btree ("session_id","expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "agreements_group_id_version_index" ON "agreements" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "agreements_group_id_farmer_id_index" ON "agreements" USING btree ("group_id","farmer_id");--> statement-breakpoint
CREATE INDEX "agreements_group_id_season_id_index" ON "agreements" USING btree ("group_id","season_id");--> statement-breakpoint
CREATE INDEX "agreements_parcel_ids_index" ON "agreements" USING gin ("parcel_ids");--> statement-breakpoint
CREATE INDEX "farmers_group_id_version_index" ON "farmers" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "jobs_group_id_version_index" ON "jobs" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "jobs_group_id_parcel_id_index" ON "jobs" USING btree ("group_id","parcel_id");--> statement-breakpoint
CREATE INDEX "jobs_group_id_season_id_index" ON "jobs" USING btree ("group_id","season_id");--> statement-breakpoint
CREATE INDEX "jobs_group_id_product_id_index" ON "jobs" USING btree ("group_id","product_id");--> statement-breakpoint
CREATE INDEX "parcels_group_id_version_index" ON "parcels" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "parcels_group_id_farmer_id_index" ON "parcels" USING btree ("group_id","farmer_id");--> statement-breakpoint
CREATE INDEX "parcels_merged_from_index" ON "parcels" USING gin ("merged_from");--> statement-breakpoint
CREATE INDEX "production_logs_group_id_version_index" ON "production_logs" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "production_logs_group_id_job_id_index" ON "production_logs" USING btree ("group_id","job_id");--> statement-breakpoint
CREATE INDEX "production_logs_group_id_machine_id_index" ON "production_logs" USING btree ("group_id","machine_id");--> statement-breakpoint
CREATE INDEX "production_logs_group_id_member_id_index" ON "production_logs" USING btree ("group_id","member_id");--> statement-breakpoint
CREATE INDEX "products_group_id_version_index" ON "products" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "seasons_group_id_version_index" ON "seasons" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "seasons_group_id_product_id_index" ON "seasons" USING btree ("group_id","product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "seasons_one_active_per_product" ON "seasons" USING btree ("group_id","product_id") WHERE active;--> statement-breakpoint
CREATE INDEX "groups_group_id_version_index" ON "groups" USING btree ("group_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "groups_invite_code_index" ON "groups" USING btree ("invite_code");--> statement-breakpoint
CREATE INDEX "machines_group_id_version_index" ON "machines" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "members_group_id_version_index" ON "members" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "members_group_id_machine_id_index" ON "members" USING btree ("group_id","machine_id");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_active_per_user" ON "members" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "notifications_group_id_version_index" ON "notifications" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "notifications_group_id_member_id_index" ON "notifications" USING btree ("group_id","member_id");--> statement-breakpoint
CREATE INDEX "panic_events_group_id_version_index" ON "panic_events" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "panic_events_group_id_member_id_index" ON "panic_events" USING btree ("group_id","member_id");--> statement-breakpoint
CREATE INDEX "tombstones_group_id_version_index" ON "tombstones" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "customers_group_id_version_index" ON "customers" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "expenses_group_id_version_index" ON "expenses" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "expenses_group_id_season_id_index" ON "expenses" USING btree ("group_id","season_id");--> statement-breakpoint
CREATE INDEX "expenses_group_id_machine_id_index" ON "expenses" USING btree ("group_id","machine_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_group_id_version_index" ON "ledger_entries" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "ledger_entries_group_id_party_id_index" ON "ledger_entries" USING btree ("group_id","party_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_group_id_ref_id_index" ON "ledger_entries" USING btree ("group_id","ref_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_one_reversal" ON "ledger_entries" USING btree ("group_id","reversed_entry_id");--> statement-breakpoint
CREATE INDEX "shipments_group_id_version_index" ON "shipments" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "shipments_group_id_driver_id_index" ON "shipments" USING btree ("group_id","driver_id");--> statement-breakpoint
CREATE INDEX "shipments_group_id_product_id_index" ON "shipments" USING btree ("group_id","product_id");--> statement-breakpoint
CREATE INDEX "shipments_group_id_season_id_index" ON "shipments" USING btree ("group_id","season_id");--> statement-breakpoint
CREATE INDEX "shipments_group_id_source_id_index" ON "shipments" USING btree ("group_id","source_id");--> statement-breakpoint
CREATE INDEX "shipments_group_id_dest_id_index" ON "shipments" USING btree ("group_id","dest_id");--> statement-breakpoint
CREATE INDEX "stacks_group_id_version_index" ON "stacks" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "stacks_group_id_warehouse_id_index" ON "stacks" USING btree ("group_id","warehouse_id");--> statement-breakpoint
CREATE INDEX "stacks_group_id_product_id_index" ON "stacks" USING btree ("group_id","product_id");--> statement-breakpoint
CREATE INDEX "stock_movements_group_id_version_index" ON "stock_movements" USING btree ("group_id","version");--> statement-breakpoint
CREATE INDEX "stock_movements_group_id_stack_id_index" ON "stock_movements" USING btree ("group_id","stack_id");--> statement-breakpoint
CREATE INDEX "stock_movements_group_id_ref_id_index" ON "stock_movements" USING btree ("group_id","ref_id");--> statement-breakpoint
CREATE INDEX "warehouses_group_id_version_index" ON "warehouses" USING btree ("group_id","version");