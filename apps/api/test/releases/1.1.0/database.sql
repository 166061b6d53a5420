SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;


CREATE SCHEMA graphile_worker;


CREATE TYPE graphile_worker.job_spec AS (
	identifier text,
	payload json,
	queue_name text,
	run_at timestamp with time zone,
	max_attempts smallint,
	job_key text,
	priority smallint,
	flags text[]
);


CREATE TABLE graphile_worker._private_jobs (
    id bigint NOT NULL,
    job_queue_id integer,
    task_id integer NOT NULL,
    payload json DEFAULT '{}'::json NOT NULL,
    priority smallint DEFAULT 0 NOT NULL,
    run_at timestamp with time zone DEFAULT now() NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    max_attempts smallint DEFAULT 25 NOT NULL,
    last_error text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    key text,
    locked_at timestamp with time zone,
    locked_by text,
    revision integer DEFAULT 0 NOT NULL,
    flags jsonb,
    is_available boolean GENERATED ALWAYS AS (((locked_at IS NULL) AND (attempts < max_attempts))) STORED NOT NULL,
    CONSTRAINT jobs_key_check CHECK (((length(key) > 0) AND (length(key) <= 512))),
    CONSTRAINT jobs_max_attempts_check CHECK ((max_attempts >= 1))
);


CREATE FUNCTION graphile_worker.add_job(identifier text, payload json DEFAULT NULL::json, queue_name text DEFAULT NULL::text, run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, max_attempts integer DEFAULT NULL::integer, job_key text DEFAULT NULL::text, priority integer DEFAULT NULL::integer, flags text[] DEFAULT NULL::text[], job_key_mode text DEFAULT 'replace'::text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  if (job_key is null or job_key_mode is null or job_key_mode in ('replace', 'preserve_run_at')) then
    select * into v_job
    from "graphile_worker".add_jobs(
      ARRAY[(
        identifier,
        payload,
        queue_name,
        run_at,
        max_attempts::smallint,
        job_key,
        priority::smallint,
        flags
      )::"graphile_worker".job_spec],
      (job_key_mode = 'preserve_run_at')
    )
    limit 1;
    return v_job;
  elsif job_key_mode = 'unsafe_dedupe' then
    -- Ensure all the tasks exist
    insert into "graphile_worker"._private_tasks as tasks (identifier)
    values (add_job.identifier)
    on conflict do nothing;
    -- Ensure all the queues exist
    if add_job.queue_name is not null then
      insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
      values (add_job.queue_name)
      on conflict do nothing;
    end if;
    -- Insert job, but if one already exists then do nothing, even if the
    -- existing job has already started (and thus represents an out-of-date
    -- world state). This is dangerous because it means that whatever state
    -- change triggered this add_job may not be acted upon (since it happened
    -- after the existing job started executing, but no further job is being
    -- scheduled), but it is useful in very rare circumstances for
    -- de-duplication. If in doubt, DO NOT USE THIS.
    insert into "graphile_worker"._private_jobs as jobs (
      job_queue_id,
      task_id,
      payload,
      run_at,
      max_attempts,
      key,
      priority,
      flags
    )
      select
        job_queues.id,
        tasks.id,
        coalesce(add_job.payload, '{}'::json),
        coalesce(add_job.run_at, now()),
        coalesce(add_job.max_attempts::smallint, 25::smallint),
        add_job.job_key,
        coalesce(add_job.priority::smallint, 0::smallint),
        (
          select jsonb_object_agg(flag, true)
          from unnest(add_job.flags) as item(flag)
        )
      from "graphile_worker"._private_tasks as tasks
      left join "graphile_worker"._private_job_queues as job_queues
      on job_queues.queue_name = add_job.queue_name
      where tasks.identifier = add_job.identifier
    on conflict (key)
      -- Bump the updated_at so that there's something to return
      do update set
        revision = jobs.revision + 1,
        updated_at = now()
      returning *
      into v_job;
    if v_job.revision = 0 then
      perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":1}');
    end if;
    return v_job;
  else
    raise exception 'Invalid job_key_mode value, expected ''replace'', ''preserve_run_at'' or ''unsafe_dedupe''.' using errcode = 'GWBKM';
  end if;
end;
$$;


CREATE FUNCTION graphile_worker.add_jobs(specs graphile_worker.job_spec[], job_key_preserve_run_at boolean DEFAULT false) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
begin
  -- Ensure all the tasks exist
  insert into "graphile_worker"._private_tasks as tasks (identifier)
  select distinct spec.identifier
  from unnest(specs) spec
  on conflict do nothing;
  -- Ensure all the queues exist
  insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
  select distinct spec.queue_name
  from unnest(specs) spec
  where spec.queue_name is not null
  on conflict do nothing;
  -- Ensure any locked jobs have their key cleared - in the case of locked
  -- existing job create a new job instead as it must have already started
  -- executing (i.e. it's world state is out of date, and the fact add_job
  -- has been called again implies there's new information that needs to be
  -- acted upon).
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  from unnest(specs) spec
  where spec.job_key is not null
  and jobs.key = spec.job_key
  and is_available is not true;

  -- WARNING: this count is not 100% accurate; 'on conflict' clause will cause it to be an overestimate
  perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":' || array_length(specs, 1)::text || '}');

  -- TODO: is there a risk that a conflict could occur depending on the
  -- isolation level?
  return query insert into "graphile_worker"._private_jobs as jobs (
    job_queue_id,
    task_id,
    payload,
    run_at,
    max_attempts,
    key,
    priority,
    flags
  )
    select
      job_queues.id,
      tasks.id,
      coalesce(spec.payload, '{}'::json),
      coalesce(spec.run_at, now()),
      coalesce(spec.max_attempts, 25),
      spec.job_key,
      coalesce(spec.priority, 0),
      (
        select jsonb_object_agg(flag, true)
        from unnest(spec.flags) as item(flag)
      )
    from unnest(specs) spec
    inner join "graphile_worker"._private_tasks as tasks
    on tasks.identifier = spec.identifier
    left join "graphile_worker"._private_job_queues as job_queues
    on job_queues.queue_name = spec.queue_name
  on conflict (key) do update set
    job_queue_id = excluded.job_queue_id,
    task_id = excluded.task_id,
    payload =
      case
      when json_typeof(jobs.payload) = 'array' and json_typeof(excluded.payload) = 'array' then
        (jobs.payload::jsonb || excluded.payload::jsonb)::json
      else
        excluded.payload
      end,
    max_attempts = excluded.max_attempts,
    run_at = (case
      when job_key_preserve_run_at is true and jobs.attempts = 0 then jobs.run_at
      else excluded.run_at
    end),
    priority = excluded.priority,
    revision = jobs.revision + 1,
    flags = excluded.flags,
    -- always reset error/retry state
    attempts = 0,
    last_error = null,
    updated_at = now()
  where jobs.locked_at is null
  returning *;
end;
$$;


CREATE FUNCTION graphile_worker.complete_jobs(job_ids bigint[]) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  delete from "graphile_worker"._private_jobs as jobs
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < now() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION graphile_worker.force_unlock_workers(worker_ids text[]) RETURNS void
    LANGUAGE sql
    AS $$
update "graphile_worker"._private_jobs as jobs
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
update "graphile_worker"._private_job_queues as job_queues
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
$$;


CREATE FUNCTION graphile_worker.permanently_fail_jobs(job_ids bigint[], error_message text DEFAULT NULL::text) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      last_error = coalesce(error_message, 'Manually marked as failed'),
      attempts = max_attempts,
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION graphile_worker.remove_job(job_key text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql STRICT
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  -- Delete job if not locked
  delete from "graphile_worker"._private_jobs as jobs
    where key = job_key
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
  returning * into v_job;
  if not (v_job is null) then
    perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":-1}');
    return v_job;
  end if;
  -- Otherwise prevent job from retrying, and clear the key
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  where key = job_key
  returning * into v_job;
  return v_job;
end;
$$;


CREATE FUNCTION graphile_worker.reschedule_jobs(job_ids bigint[], run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, priority integer DEFAULT NULL::integer, attempts integer DEFAULT NULL::integer, max_attempts integer DEFAULT NULL::integer) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      run_at = coalesce(reschedule_jobs.run_at, jobs.run_at),
      priority = coalesce(reschedule_jobs.priority::smallint, jobs.priority),
      attempts = coalesce(reschedule_jobs.attempts::smallint, jobs.attempts),
      max_attempts = coalesce(reschedule_jobs.max_attempts::smallint, jobs.max_attempts),
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;


CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);


CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;


ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;


CREATE TABLE graphile_worker._private_job_queues (
    id integer NOT NULL,
    queue_name text NOT NULL,
    locked_at timestamp with time zone,
    locked_by text,
    is_available boolean GENERATED ALWAYS AS ((locked_at IS NULL)) STORED NOT NULL,
    CONSTRAINT job_queues_queue_name_check CHECK ((length(queue_name) <= 128))
);


CREATE TABLE graphile_worker._private_known_crontabs (
    identifier text NOT NULL,
    known_since timestamp with time zone NOT NULL,
    last_execution timestamp with time zone
);


CREATE TABLE graphile_worker._private_tasks (
    id integer NOT NULL,
    identifier text NOT NULL,
    CONSTRAINT tasks_identifier_check CHECK ((length(identifier) <= 128))
);


ALTER TABLE graphile_worker._private_job_queues ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.job_queues_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE VIEW graphile_worker.jobs AS
 SELECT jobs.id,
    job_queues.queue_name,
    tasks.identifier AS task_identifier,
    jobs.priority,
    jobs.run_at,
    jobs.attempts,
    jobs.max_attempts,
    jobs.last_error,
    jobs.created_at,
    jobs.updated_at,
    jobs.key,
    jobs.locked_at,
    jobs.locked_by,
    jobs.revision,
    jobs.flags
   FROM ((graphile_worker._private_jobs jobs
     JOIN graphile_worker._private_tasks tasks ON ((tasks.id = jobs.task_id)))
     LEFT JOIN graphile_worker._private_job_queues job_queues ON ((job_queues.id = jobs.job_queue_id)));


ALTER TABLE graphile_worker._private_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.jobs_id_seq1
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE graphile_worker.migrations (
    id integer NOT NULL,
    ts timestamp with time zone DEFAULT now() NOT NULL,
    breaking boolean DEFAULT false NOT NULL
);


ALTER TABLE graphile_worker._private_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.ai_jobs (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    idempotency_key text NOT NULL,
    prompt text NOT NULL,
    params jsonb NOT NULL,
    brand_color text,
    status text DEFAULT 'pending'::text NOT NULL,
    result_urls text[] DEFAULT '{}'::text[] NOT NULL,
    content_type text,
    occasion_id text,
    credits_charged integer NOT NULL
);


ALTER TABLE public.ai_jobs ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ai_jobs_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.ai_results (
    job_id uuid NOT NULL,
    result_index integer NOT NULL,
    document jsonb NOT NULL,
    brand_overlay jsonb NOT NULL,
    composition jsonb,
    combination_key text NOT NULL
);


CREATE TABLE public.applied_writes (
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    record_id uuid NOT NULL,
    idempotency_key text NOT NULL
);


CREATE TABLE public.brand_kits (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    name text NOT NULL,
    logo_path text,
    phone text,
    email text,
    website text,
    address text,
    tagline text,
    primary_color text NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    upi_id text
);


CREATE TABLE public.catalog_versions (
    version text NOT NULL
);


CREATE TABLE public.categories (
    id text NOT NULL,
    name jsonb NOT NULL,
    icon text NOT NULL,
    sort_index integer NOT NULL
);


CREATE TABLE public.chat_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    idempotency_key text NOT NULL,
    role text NOT NULL,
    text text NOT NULL,
    suggestions jsonb DEFAULT '[]'::jsonb NOT NULL,
    template_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    follow_ups text[] DEFAULT '{}'::text[] NOT NULL,
    context jsonb
);


ALTER TABLE public.chat_messages ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.chat_messages_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.credit_ledger (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    user_id uuid,
    delta integer NOT NULL,
    reason text NOT NULL,
    ref_id text NOT NULL,
    product_id text,
    description text,
    refunded_reason text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    CONSTRAINT credit_ledger_delta_sign CHECK (
CASE
    WHEN (reason = ANY (ARRAY['purchase'::text, 'refund'::text])) THEN (delta > 0)
    ELSE (delta < 0)
END)
);


ALTER TABLE public.credit_ledger ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.credit_ledger_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.designs (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    brand_kit_id uuid,
    template_id uuid,
    source text NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    layers_json jsonb,
    music_track_id text,
    status text DEFAULT 'draft'::text NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    change_sequence bigint NOT NULL
);


CREATE TABLE public.exports (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    design_id uuid NOT NULL,
    format text NOT NULL,
    quality text NOT NULL,
    status text NOT NULL,
    progress double precision DEFAULT 0 NOT NULL,
    error text,
    media_id uuid,
    thumbnail_media_id uuid,
    width integer NOT NULL,
    height integer NOT NULL,
    byte_length integer,
    duration_sec double precision,
    is_current boolean NOT NULL,
    render_input jsonb,
    idempotency_key text,
    started_at timestamp(3) with time zone,
    deleted_at timestamp(3) with time zone,
    change_sequence bigint NOT NULL,
    brand_kit_id uuid,
    caption text DEFAULT ''::text NOT NULL,
    credits_charged integer DEFAULT 0 NOT NULL
);


CREATE TABLE public.media (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    purpose text NOT NULL,
    content_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    byte_length integer NOT NULL
);


CREATE TABLE public.occasion_dates (
    occasion_id text NOT NULL,
    date date NOT NULL,
    is_approximate boolean NOT NULL
);


CREATE TABLE public.occasions (
    id text NOT NULL,
    name jsonb NOT NULL,
    recurring boolean NOT NULL,
    languages text[] NOT NULL,
    fixed_date text
);


CREATE TABLE public.purchases (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid,
    product_id text NOT NULL,
    store_transaction_id text NOT NULL,
    expires_at timestamp(3) with time zone,
    verified_at timestamp(3) with time zone DEFAULT now() NOT NULL
);


CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);


CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    parent_token_hash text
);


CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    target_kind text NOT NULL,
    target_id uuid NOT NULL,
    result_index integer DEFAULT 0 NOT NULL,
    reason text NOT NULL,
    comment text,
    request_text text NOT NULL,
    reported_text text NOT NULL
);


CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    last_used_token_hash text,
    expires_at timestamp(3) with time zone NOT NULL
);


CREATE TABLE public.sign_in_codes (
    recipient_hash text NOT NULL,
    code_hash text NOT NULL,
    failed_attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);


CREATE TABLE public.template_counts (
    language text NOT NULL,
    aspect text NOT NULL,
    message_id text NOT NULL,
    category_id text NOT NULL,
    occasion_id text,
    content_type text NOT NULL,
    type text NOT NULL,
    tier text NOT NULL,
    template_count integer NOT NULL,
    min_sort_key integer NOT NULL,
    max_sort_key integer NOT NULL
);


CREATE TABLE public.template_grants (
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    template_id uuid NOT NULL
);


CREATE TABLE public.template_unlocks (
    design_id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    template_id uuid NOT NULL,
    idempotency_key text NOT NULL
);


CREATE TABLE public.templates (
    id uuid NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    message_id text NOT NULL,
    category_id text NOT NULL,
    occasion_id text,
    content_type text NOT NULL,
    language text NOT NULL,
    aspect text NOT NULL,
    tier text NOT NULL,
    credit_cost integer NOT NULL,
    duration_sec integer,
    brand_overlay jsonb NOT NULL,
    composition jsonb NOT NULL,
    layout_id text NOT NULL,
    main_artwork_id text,
    content_hash text NOT NULL,
    sort_key integer NOT NULL
);


CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text,
    email text,
    password_hash text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    default_brand_kit_id uuid,
    language text DEFAULT 'en'::text NOT NULL,
    category_id text,
    premium_until timestamp(3) with time zone,
    change_sequence bigint DEFAULT 0 NOT NULL,
    deleted_at timestamp(3) with time zone
);


ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);


INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES
	(1, '5fddf95ee999a4a03d0fcf3c480183faac928088e0f60af71da69ff8cde8bf97', 1799622969598),
	(2, '8971cf3f6f38ca46381d7892605bbc7ea6c7d40ad4e27c507038cc922628e8e2', 1799639880633),
	(3, '1207d6f385c547ea48dd696becf4387b572a76af4d8ad27981eab6f3df874e22', 1799640054075),
	(4, '7e8753d64605b26e451b8b008af6a14b6f7d0b10c5217108aacf89a050564e25', 1799642449621),
	(5, 'b97a8ba71493de00953cd61e443d5ce97ee674c503bfe9982b7c45fcf7ac670a', 1799642874883),
	(6, 'e30ccea9e8b80afefa4d2f1dc65b290ffb615c5368424e78769c6b59df75bb4a', 1799643528690);


INSERT INTO graphile_worker._private_jobs (id, job_queue_id, task_id, payload, priority, run_at, attempts, max_attempts, last_error, created_at, updated_at, key, locked_at, locked_by, revision, flags) OVERRIDING SYSTEM VALUE VALUES
	(8, NULL, 5, '{"userId":"02a1dee3-5bbf-44b4-99ee-2942b740e394"}', 0, '2027-01-11 07:07:13.738399+00', 0, 25, NULL, '2027-01-11 07:07:13.738399+00', '2027-01-11 07:07:13.738399+00', 'purgeAccount:02a1dee3-5bbf-44b4-99ee-2942b740e394', NULL, NULL, 0, NULL),
	(9, NULL, 1, '{"userId":"2c134805-a5ff-4c44-8624-122207e51204","mediaIds":["73ea35d2-bb01-4673-91b2-36b31201aace","ef0144cf-cf0d-456e-991c-862f30749bb3"]}', 0, '2027-01-11 07:07:14.348489+00', 0, 25, NULL, '2027-01-11 07:07:14.348489+00', '2027-01-11 07:07:14.348489+00', 'deleteMediaFiles:6c0379e4-d7c3-48d2-bc43-38883b509c0a', NULL, NULL, 0, NULL),
	(10, NULL, 2, '{"id":"10b58ed4-3934-45b5-bb83-203bb6b8cbff","userId":"2c134805-a5ff-4c44-8624-122207e51204"}', 0, '2027-01-11 07:07:14.364628+00', 0, 25, NULL, '2027-01-11 07:07:14.364628+00', '2027-01-11 07:07:14.364628+00', 'runAiJob:10b58ed4-3934-45b5-bb83-203bb6b8cbff', NULL, NULL, 0, NULL),
	(11, NULL, 3, '{"exportId":"043cc396-154c-47a2-8550-7b280d524878"}', 0, '2027-01-11 07:04:14.395+00', 0, 25, NULL, '2027-01-11 07:07:14.391915+00', '2027-01-11 07:07:14.391915+00', 'renderVideo:043cc396-154c-47a2-8550-7b280d524878', NULL, NULL, 0, NULL);


INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution) VALUES
	('purgeExpiredRecords', '2027-01-11 07:06:52.53+00', NULL),
	('requeueAccountPurges', '2027-01-11 07:06:52.53+00', NULL),
	('purgeUnusedMedia', '2027-01-11 07:06:52.53+00', NULL),
	('failOverdueAiJobs', '2027-01-11 07:06:52.53+00', '2027-01-11 07:07:00+00'),
	('sweepRenders', '2027-01-11 07:06:52.53+00', '2027-01-11 07:07:00+00');


INSERT INTO graphile_worker._private_tasks (id, identifier) OVERRIDING SYSTEM VALUE VALUES
	(1, 'deleteMediaFiles'),
	(2, 'runAiJob'),
	(3, 'renderVideo'),
	(4, 'failOverdueAiJobs'),
	(5, 'purgeAccount'),
	(6, 'purgeExpiredRecords'),
	(7, 'requeueAccountPurges'),
	(10, 'purgeUnusedMedia'),
	(11, 'sweepRenders');


INSERT INTO graphile_worker.migrations (id, ts, breaking) VALUES
	(1, '2027-01-11 07:06:17.216151+00', true),
	(2, '2027-01-11 07:06:17.250679+00', false),
	(3, '2027-01-11 07:06:17.258605+00', true),
	(4, '2027-01-11 07:06:17.26256+00', false),
	(5, '2027-01-11 07:06:17.270617+00', false),
	(6, '2027-01-11 07:06:17.28275+00', false),
	(7, '2027-01-11 07:06:17.286972+00', false),
	(8, '2027-01-11 07:06:17.298808+00', false),
	(9, '2027-01-11 07:06:17.310804+00', false),
	(10, '2027-01-11 07:06:17.314728+00', false),
	(11, '2027-01-11 07:06:17.317441+00', true),
	(12, '2027-01-11 07:06:17.434891+00', false),
	(13, '2027-01-11 07:06:17.442624+00', true),
	(14, '2027-01-11 07:06:17.448567+00', true),
	(15, '2027-01-11 07:06:17.455769+00', false),
	(16, '2027-01-11 07:06:17.460502+00', true),
	(17, '2027-01-11 07:06:17.467966+00', false),
	(18, '2027-01-11 07:06:17.482812+00', false),
	(19, '2027-01-11 07:06:17.498313+00', true);


INSERT INTO public.ai_jobs (id, sequence, user_id, created_at, idempotency_key, prompt, params, brand_color, status, result_urls, content_type, occasion_id, credits_charged) OVERRIDING SYSTEM VALUE VALUES
	('cd05d57e-4cfb-4089-be46-6bed66569d01', 1, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 06:06:45.324+00', '015e7605-5020-4ce2-bc39-fad20f8fc010', 'Pongal special: filter coffee at Rs 20', '{"style": "festive", "aspect": "4:5", "language": "en", "brandKitId": "ff30c0fd-462a-417f-961f-061e5fb0b936", "categoryId": "restaurant"}', '#8E0F35', 'failed', '{}', NULL, NULL, 4),
	('34246111-7822-4d2b-a2ec-08906e8e04e2', 2, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:09.977+00', 'job', 'दिवाली पर काजू कतली पर 20% छूट', '{"style": "festive", "aspect": "4:5", "language": "hi", "brandKitId": "ff30c0fd-462a-417f-961f-061e5fb0b936", "categoryId": "restaurant"}', '#8E0F35', 'succeeded', '{/ai/jobs/34246111-7822-4d2b-a2ec-08906e8e04e2/results/0.webp,/ai/jobs/34246111-7822-4d2b-a2ec-08906e8e04e2/results/1.webp,/ai/jobs/34246111-7822-4d2b-a2ec-08906e8e04e2/results/2.webp,/ai/jobs/34246111-7822-4d2b-a2ec-08906e8e04e2/results/3.webp}', 'offer', 'diwali', 4),
	('10b58ed4-3934-45b5-bb83-203bb6b8cbff', 3, '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.375+00', '5acdc913-e929-4353-851f-fe8a748c652e', 'Pongal special: filter coffee at Rs 20', '{"style": "festive", "aspect": "4:5", "language": "en", "brandKitId": "d4d7652a-2345-4a6a-95e4-d9b816586a83", "categoryId": "restaurant"}', '#8E0F35', 'pending', '{}', NULL, NULL, 4);


INSERT INTO public.ai_results (job_id, result_index, document, brand_overlay, composition, combination_key) VALUES
	('34246111-7822-4d2b-a2ec-08906e8e04e2', 0, '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#0A0F33", "offset": 0, "opacity": 1}, {"color": "#1C1A5E", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#46237A", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#46237A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "rays", "fill": {"kind": "solid", "color": "#FFFFFF"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 0.06, "geometry": {"data": "M540 434L2935.6 289.1L2935.6 578.9ZM540 434L2900.7 866.6L2831.3 1148.0ZM540 434L2728.6 1419.0L2593.9 1675.6ZM540 434L2429.2 1914.1L2237.1 2131.1ZM540 434L2020.1 2323.2L1781.6 2487.9ZM540 434L1525.0 2622.6L1254.0 2725.3ZM540 434L972.6 2794.7L684.9 2829.6ZM540 434L395.1 2829.6L107.4 2794.7ZM540 434L-174.0 2725.3L-445.0 2622.6ZM540 434L-701.6 2487.9L-940.1 2323.2ZM540 434L-1157.1 2131.1L-1349.2 1914.1ZM540 434L-1513.9 1675.6L-1648.6 1419.0ZM540 434L-1751.3 1148.0L-1820.7 866.6ZM540 434L-1855.6 578.9L-1855.6 289.1ZM540 434L-1820.7 1.4L-1751.3 -280.0ZM540 434L-1648.6 -551.0L-1513.9 -807.6ZM540 434L-1349.2 -1046.1L-1157.1 -1263.1ZM540 434L-940.1 -1455.2L-701.6 -1619.9ZM540 434L-445.0 -1754.6L-174.0 -1857.3ZM540 434L107.4 -1926.7L395.1 -1961.6ZM540 434L684.9 -1961.6L972.6 -1926.7ZM540 434L1254.0 -1857.3L1525.0 -1754.6ZM540 434L1781.6 -1619.9L2020.1 -1455.2ZM540 434L2237.1 -1263.1L2429.2 -1046.1ZM540 434L2593.9 -807.6L2728.6 -551.0ZM540 434L2831.3 -280.0L2900.7 1.4Z", "kind": "path", "width": 1080, "height": 1350}, "isLocked": true, "rotation": 0}, {"x": 485, "y": 757, "id": "backing-rear", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 520, "height": 520, "stroke": null, "opacity": 1, "geometry": {"data": "M294.2 44.3C298.6 16.0 325.2 24.5 340.3 12.7C345.7 31.1 372.1 39.9 359.1 65.4L359.1 65.4C372.1 39.9 394.8 56.1 412.8 49.7C412.2 68.8 434.6 85.3 414.4 105.6L414.4 105.6C434.6 85.3 451.2 107.8 470.3 107.2C463.8 125.2 480.1 147.9 454.6 160.8L454.6 160.8C480.1 147.9 488.9 174.3 507.3 179.6C495.5 194.8 503.9 221.4 475.7 225.8L475.7 225.8C503.9 221.4 504.1 249.2 520.0 260.0C504.1 270.7 503.9 298.6 475.7 294.2L475.7 294.2C503.9 298.6 495.5 325.2 507.3 340.3C488.9 345.7 480.1 372.1 454.6 359.1L454.6 359.1C480.1 372.1 463.8 394.8 470.3 412.8C451.2 412.2 434.6 434.6 414.4 414.4L414.4 414.4C434.6 434.6 412.2 451.2 412.8 470.3C394.8 463.8 372.1 480.1 359.1 454.6L359.1 454.6C372.1 480.1 345.7 488.9 340.3 507.3C325.2 495.5 298.6 503.9 294.2 475.7L294.2 475.7C298.6 503.9 270.7 504.1 260.0 520.0C249.2 504.1 221.4 503.9 225.8 475.7L225.8 475.7C221.4 503.9 194.8 495.5 179.6 507.3C174.3 488.9 147.9 480.1 160.8 454.6L160.8 454.6C147.9 480.1 125.2 463.8 107.2 470.3C107.8 451.2 85.3 434.6 105.6 414.4L105.6 414.4C85.3 434.6 68.8 412.2 49.7 412.8C56.1 394.8 39.9 372.1 65.4 359.1L65.4 359.1C39.9 372.1 31.1 345.7 12.7 340.3C24.5 325.2 16.0 298.6 44.3 294.2L44.3 294.2C16.0 298.6 15.8 270.7 0.0 260.0C15.8 249.2 16.0 221.4 44.3 225.8L44.3 225.8C16.0 221.4 24.5 194.8 12.7 179.6C31.1 174.3 39.9 147.9 65.4 160.8L65.4 160.8C39.9 147.9 56.1 125.2 49.7 107.2C68.8 107.8 85.3 85.3 105.6 105.6L105.6 105.6C85.3 85.3 107.8 68.8 107.2 49.7C125.2 56.1 147.9 39.9 160.8 65.4L160.8 65.4C147.9 39.9 174.3 31.1 179.6 12.7C194.8 24.5 221.4 16.0 225.8 44.3L225.8 44.3C221.4 16.0 249.2 15.8 260.0 0.0C270.7 15.8 298.6 16.0 294.2 44.3Z", "kind": "path", "width": 519.9770817417876, "height": 519.9770817417876}, "isLocked": true, "rotation": 0}, {"x": 485, "y": 757, "id": "backing-front", "fill": {"kind": "solid", "color": "#362585"}, "kind": "shape", "width": 520, "height": 520, "stroke": {"color": "#F1C75B", "width": 3}, "opacity": 1, "geometry": {"data": "M260.0 41.6C260.0 13.0 287.6 17.2 300.7 3.2C308.8 20.5 336.3 25.1 327.5 52.3L327.5 52.3C336.3 25.1 361.3 37.6 378.0 28.3C380.4 47.3 405.2 60.2 388.4 83.3L388.4 83.3C405.2 60.2 425.0 79.7 443.8 76.1C440.2 94.9 459.8 114.8 436.7 131.6L436.7 131.6C459.8 114.8 472.7 139.6 491.6 142.0C482.4 158.7 494.9 183.7 467.7 192.5L467.7 192.5C494.9 183.7 499.5 211.2 516.8 219.3C502.8 232.4 507.0 260.0 478.4 260.0L478.4 260.0C507.0 260.0 502.8 287.6 516.8 300.7C499.5 308.8 494.9 336.3 467.7 327.5L467.7 327.5C494.9 336.3 482.4 361.3 491.6 378.0C472.7 380.4 459.8 405.2 436.7 388.4L436.7 388.4C459.8 405.2 440.2 425.0 443.8 443.8C425.0 440.2 405.2 459.8 388.4 436.7L388.4 436.7C405.2 459.8 380.4 472.7 378.0 491.6C361.3 482.4 336.3 494.9 327.5 467.7L327.5 467.7C336.3 494.9 308.8 499.5 300.7 516.8C287.6 502.8 260.0 507.0 260.0 478.4L260.0 478.4C260.0 507.0 232.4 502.8 219.3 516.8C211.2 499.5 183.7 494.9 192.5 467.7L192.5 467.7C183.7 494.9 158.7 482.4 142.0 491.6C139.6 472.7 114.8 459.8 131.6 436.7L131.6 436.7C114.8 459.8 94.9 440.2 76.1 443.8C79.7 425.0 60.2 405.2 83.3 388.4L83.3 388.4C60.2 405.2 47.3 380.4 28.3 378.0C37.6 361.3 25.1 336.3 52.3 327.5L52.3 327.5C25.1 336.3 20.5 308.8 3.2 300.7C17.2 287.6 13.0 260.0 41.6 260.0L41.6 260.0C13.0 260.0 17.2 232.4 3.2 219.3C20.5 211.2 25.1 183.7 52.3 192.5L52.3 192.5C25.1 183.7 37.6 158.7 28.3 142.0C47.3 139.6 60.2 114.8 83.3 131.6L83.3 131.6C60.2 114.8 79.7 94.9 76.1 76.1C94.9 79.7 114.8 60.2 131.6 83.3L131.6 83.3C114.8 60.2 139.6 47.3 142.0 28.3C158.7 37.6 183.7 25.1 192.5 52.3L192.5 52.3C183.7 25.1 211.2 20.5 219.3 3.2C232.4 17.2 260.0 13.0 260.0 41.6Z", "kind": "path", "width": 519.9770817417876, "height": 519.9770817417876}, "isLocked": true, "rotation": 0}, {"x": 534, "y": 807, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#6040B4", "offset": 0, "opacity": 1}, {"color": "#362585", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 422, "height": 422, "stroke": {"color": "#F1C75B", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 546, "y": 818, "id": "backing-beads", "fill": null, "kind": "shape", "width": 398, "height": 398, "stroke": {"color": "#F1C75B", "width": 5.68260667903525}, "opacity": 1, "geometry": {"data": "M198.9 0.0h.1M219.7 1.1h.1M240.2 4.3h.1M260.4 9.7h.1M279.8 17.2h.1M298.3 26.6h.1M315.8 38.0h.1M332.0 51.1h.1M346.7 65.8h.1M359.8 82.0h.1M371.1 99.4h.1M380.6 118.0h.1M388.0 137.4h.1M393.4 157.5h.1M396.7 178.1h.1M397.8 198.9h.1M396.7 219.7h.1M393.4 240.2h.1M388.0 260.4h.1M380.6 279.8h.1M371.1 298.3h.1M359.8 315.8h.1M346.7 332.0h.1M332.0 346.7h.1M315.8 359.8h.1M298.3 371.1h.1M279.8 380.6h.1M260.4 388.0h.1M240.2 393.4h.1M219.7 396.7h.1M198.9 397.8h.1M178.1 396.7h.1M157.5 393.4h.1M137.4 388.0h.1M118.0 380.6h.1M99.4 371.1h.1M82.0 359.8h.1M65.8 346.7h.1M51.1 332.0h.1M38.0 315.8h.1M26.6 298.3h.1M17.2 279.8h.1M9.7 260.4h.1M4.3 240.2h.1M1.1 219.7h.1M0.0 198.9h.1M1.1 178.1h.1M4.3 157.5h.1M9.7 137.4h.1M17.2 118.0h.1M26.6 99.4h.1M38.0 82.0h.1M51.1 65.8h.1M65.8 51.1h.1M82.0 38.0h.1M99.4 26.6h.1M118.0 17.2h.1M137.4 9.7h.1M157.5 4.3h.1M178.1 1.1h.1Z", "kind": "path", "width": 397.78246753246754, "height": 397.78246753246754}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1126, "id": "floor", "fill": {"kind": "gradient", "stops": [{"color": "#251D64", "offset": 0, "opacity": 1}, {"color": "#0B0F31", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 224, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1126, "id": "floor-edge", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.7, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "header", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 1080, "height": 270, "source": {"kind": "artwork", "artworkId": "marigold-toran-short"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 15, "y": 62, "id": "frame", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 839, "height": 713, "source": {"kind": "artwork", "artworkId": "marquee-plaque"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 2, "y": 693, "id": "ribbon-tails", "fill": {"kind": "solid", "color": "#C98B2B"}, "kind": "shape", "width": 864, "height": 92, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0H130V92H0L34 46ZM864 0H734V92H864L830 46Z", "kind": "path", "width": 864, "height": 92}, "isLocked": true, "rotation": 0}, {"x": 74, "y": 667, "id": "ribbon", "fill": {"kind": "gradient", "stops": [{"color": "#E9B44A", "offset": 0, "opacity": 1}, {"color": "#FFE596", "offset": 0.5, "opacity": 1}, {"color": "#E9B44A", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 720, "height": 96, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 462, "y": 1100, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#060D28"}, "kind": "shape", "width": 567, "height": 110, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 470, "y": 1132, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#64573C", "offset": 0, "opacity": 1}, {"color": "#F1C75B", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#F1C75B", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#64573C", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 551, "height": 62, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V15A275.5 47 0 0 0 551 15V0Z", "kind": "path", "width": 551, "height": 61.835}, "isLocked": true, "rotation": 0}, {"x": 470, "y": 1085, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#362585", "offset": 0, "opacity": 1}, {"color": "#6040B4", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 551, "height": 94, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 471, "y": 770, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 524, "height": 397, "source": {"kind": "artwork", "artworkId": "mithai-gift-box"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 133, "y": 311, "id": "offer", "kind": "text", "role": "discount", "text": "20%", "color": "#FFD53D", "width": 602, "fontId": "anton", "height": 270, "shadow": {"blur": 0.02, "color": "#24084F", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 245, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 153, "y": 189, "id": "headline-1", "kind": "text", "role": "headline", "text": "दिवाली सेल", "color": "#FFFFFF", "width": 563, "fontId": "baloo-devanagari", "height": 138, "shadow": {"blur": 0.02, "color": "#24084F", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 102, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 133, "y": 569, "id": "offer-suffix", "kind": "text", "role": "note", "text": "की छूट", "color": "#FFFFFF", "width": 602, "fontId": "noto-sans-devanagari", "height": 75, "shadow": null, "opacity": 1, "fontSize": 50, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 88, "y": 681, "id": "subheadline", "kind": "text", "role": "subheadline", "text": "काजू कतली पर", "color": "#060D28", "width": 692, "fontId": "baloo-devanagari", "height": 68, "shadow": null, "opacity": 1, "fontSize": 50, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}], "backgroundColor": "#0A0F33"}], "palette": ["#FFD97A", "#FFFFFF", "#F2EEFF", "#F1C75B", "#060D28"], "version": 1, "language": "hi", "brandOverlay": {"style": "tab", "topInset": 0, "isVisible": true, "textColor": "#FFE9B8", "nameFontId": "fraunces-extrabold", "accentColor": "#F1C75B", "bottomInset": 0, "accentTextColor": "#060D28", "backgroundColor": "#060D28", "headerTextColor": "#F2EEFF"}}', '{"style": "tab", "topInset": 0, "isVisible": true, "textColor": "#FFE9B8", "nameFontId": "fraunces-extrabold", "accentColor": "#F1C75B", "bottomInset": 0, "accentTextColor": "#060D28", "backgroundColor": "#060D28", "headerTextColor": "#F2EEFF"}', '{"look": {"slots": {"hero": "mithai-gift-box", "frame": "marquee-plaque", "header": "marigold-toran-short"}, "hasRays": true, "palette": {"kind": "catalog", "paletteId": "nightfall"}, "layoutId": "plaque", "typefaceId": "warm", "backingShape": "petals", "heroOverflow": 0, "textRotation": 0}, "wording": {"copy": {"items": [], "offer": {"role": "discount", "text": "20%"}, "headline": "दिवाली सेल", "itemPrices": [], "offerSuffix": "की छूट", "subheadline": "काजू कतली पर", "callToAction": "अभी ऑर्डर करें"}, "notes": [], "factFields": ["subheadline", "offer"], "extraOffers": []}, "language": "hi"}', 'plaque/nightfall/094d15a666d881ae'),
	('34246111-7822-4d2b-a2ec-08906e8e04e2', 1, '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#8E0F35", "offset": 0, "opacity": 1}, {"color": "#660B26", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "kolam-lattice-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 156, "y": 100, "id": "backing-rear", "fill": {"kind": "solid", "color": "#FFD866"}, "kind": "shape", "width": 769, "height": 769, "stroke": null, "opacity": 1, "geometry": {"data": "M434.8 65.5C441.4 23.7 480.7 36.2 503.0 18.8C510.9 46.0 550.0 59.0 530.8 96.7L530.8 96.7C550.0 59.0 583.6 83.0 610.2 73.4C609.3 101.7 642.4 126.1 612.6 156.0L612.6 156.0C642.4 126.1 666.9 159.3 695.2 158.4C685.6 185.0 709.6 218.6 671.9 237.7L671.9 237.7C709.6 218.6 722.6 257.7 749.8 265.5C732.4 287.9 744.9 327.2 703.1 333.8L703.1 333.8C744.9 327.2 745.2 368.4 768.6 384.3C745.2 400.2 744.9 441.4 703.1 434.8L703.1 434.8C744.9 441.4 732.4 480.7 749.8 503.0C722.6 510.9 709.6 550.0 671.9 530.8L671.9 530.8C709.6 550.0 685.6 583.6 695.2 610.2C666.9 609.3 642.4 642.4 612.6 612.6L612.6 612.6C642.4 642.4 609.3 666.9 610.2 695.2C583.6 685.6 550.0 709.6 530.8 671.9L530.8 671.9C550.0 709.6 510.9 722.6 503.0 749.8C480.7 732.4 441.4 744.9 434.8 703.1L434.8 703.1C441.4 744.9 400.2 745.2 384.3 768.6C368.4 745.2 327.2 744.9 333.8 703.1L333.8 703.1C327.2 744.9 287.9 732.4 265.5 749.8C257.7 722.6 218.6 709.6 237.7 671.9L237.7 671.9C218.6 709.6 185.0 685.6 158.4 695.2C159.3 666.9 126.1 642.4 156.0 612.6L156.0 612.6C126.1 642.4 101.7 609.3 73.4 610.2C83.0 583.6 59.0 550.0 96.7 530.8L96.7 530.8C59.0 550.0 46.0 510.9 18.8 503.0C36.2 480.7 23.7 441.4 65.5 434.8L65.5 434.8C23.7 441.4 23.4 400.2 0.0 384.3C23.4 368.4 23.7 327.2 65.5 333.8L65.5 333.8C23.7 327.2 36.2 287.9 18.8 265.5C46.0 257.7 59.0 218.6 96.7 237.7L96.7 237.7C59.0 218.6 83.0 185.0 73.4 158.4C101.7 159.3 126.1 126.1 156.0 156.0L156.0 156.0C126.1 126.1 159.3 101.7 158.4 73.4C185.0 83.0 218.6 59.0 237.7 96.7L237.7 96.7C218.6 59.0 257.7 46.0 265.5 18.8C287.9 36.2 327.2 23.7 333.8 65.5L333.8 65.5C327.2 23.7 368.4 23.4 384.3 0.0C400.2 23.4 441.4 23.7 434.8 65.5Z", "kind": "path", "width": 768.5849220291226, "height": 768.5849220291226}, "isLocked": true, "rotation": 0}, {"x": 156, "y": 100, "id": "backing-front", "fill": {"kind": "solid", "color": "#8E0F35"}, "kind": "shape", "width": 769, "height": 769, "stroke": {"color": "#FFD866", "width": 3}, "opacity": 1, "geometry": {"data": "M384.3 61.5C384.3 19.2 425.1 25.4 444.4 4.7C456.4 30.3 497.1 37.1 484.0 77.3L484.0 77.3C497.1 37.1 534.0 55.5 558.8 41.9C562.3 70.0 598.9 88.9 574.0 123.1L574.0 123.1C598.9 88.9 628.2 117.9 656.0 112.6C650.7 140.3 679.6 169.7 645.4 194.6L645.4 194.6C679.6 169.7 698.6 206.3 726.7 209.8C713.1 234.6 731.5 271.5 691.3 284.5L691.3 284.5C731.5 271.5 738.3 312.2 763.9 324.2C743.2 343.5 749.4 384.3 707.1 384.3L707.1 384.3C749.4 384.3 743.2 425.1 763.9 444.4C738.3 456.4 731.5 497.1 691.3 484.0L691.3 484.0C731.5 497.1 713.1 534.0 726.7 558.8C698.6 562.3 679.6 598.9 645.4 574.0L645.4 574.0C679.6 598.9 650.7 628.2 656.0 656.0C628.2 650.7 598.9 679.6 574.0 645.4L574.0 645.4C598.9 679.6 562.3 698.6 558.8 726.7C534.0 713.1 497.1 731.5 484.0 691.3L484.0 691.3C497.1 731.5 456.4 738.3 444.4 763.9C425.1 743.2 384.3 749.4 384.3 707.1L384.3 707.1C384.3 749.4 343.5 743.2 324.2 763.9C312.2 738.3 271.5 731.5 284.5 691.3L284.5 691.3C271.5 731.5 234.6 713.1 209.8 726.7C206.3 698.6 169.7 679.6 194.6 645.4L194.6 645.4C169.7 679.6 140.3 650.7 112.6 656.0C117.9 628.2 88.9 598.9 123.1 574.0L123.1 574.0C88.9 598.9 70.0 562.3 41.9 558.8C55.5 534.0 37.1 497.1 77.3 484.0L77.3 484.0C37.1 497.1 30.3 456.4 4.7 444.4C25.4 425.1 19.2 384.3 61.5 384.3L61.5 384.3C19.2 384.3 25.4 343.5 4.7 324.2C30.3 312.2 37.1 271.5 77.3 284.5L77.3 284.5C37.1 271.5 55.5 234.6 41.9 209.8C70.0 206.3 88.9 169.7 123.1 194.6L123.1 194.6C88.9 169.7 117.9 140.3 112.6 112.6C140.3 117.9 169.7 88.9 194.6 123.1L194.6 123.1C169.7 88.9 206.3 70.0 209.8 41.9C234.6 55.5 271.5 37.1 284.5 77.3L284.5 77.3C271.5 37.1 312.2 30.3 324.2 4.7C343.5 25.4 384.3 19.2 384.3 61.5Z", "kind": "path", "width": 768.5849220291226, "height": 768.5849220291226}, "isLocked": true, "rotation": 0}, {"x": 229, "y": 173, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#A53F5D", "offset": 0, "opacity": 1}, {"color": "#8E0F35", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 623, "height": 623, "stroke": {"color": "#FFD866", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 246, "y": 190, "id": "backing-beads", "fill": null, "kind": "shape", "width": 588, "height": 588, "stroke": {"color": "#FFD866", "width": 8.399535219318269}, "opacity": 1, "geometry": {"data": "M294.0 0.0h.1M324.7 1.6h.1M355.1 6.4h.1M384.8 14.4h.1M413.6 25.4h.1M441.0 39.4h.1M466.8 56.1h.1M490.7 75.5h.1M512.5 97.3h.1M531.8 121.2h.1M548.6 147.0h.1M562.6 174.4h.1M573.6 203.1h.1M581.5 232.9h.1M586.4 263.3h.1M588.0 294.0h.1M586.4 324.7h.1M581.5 355.1h.1M573.6 384.8h.1M562.6 413.6h.1M548.6 441.0h.1M531.8 466.8h.1M512.5 490.7h.1M490.7 512.5h.1M466.8 531.8h.1M441.0 548.6h.1M413.6 562.6h.1M384.8 573.6h.1M355.1 581.5h.1M324.7 586.4h.1M294.0 588.0h.1M263.3 586.4h.1M232.9 581.5h.1M203.1 573.6h.1M174.4 562.6h.1M147.0 548.6h.1M121.2 531.8h.1M97.3 512.5h.1M75.5 490.7h.1M56.1 466.8h.1M39.4 441.0h.1M25.4 413.6h.1M14.4 384.8h.1M6.4 355.1h.1M1.6 324.7h.1M0.0 294.0h.1M1.6 263.3h.1M6.4 232.9h.1M14.4 203.1h.1M25.4 174.4h.1M39.4 147.0h.1M56.1 121.2h.1M75.5 97.3h.1M97.3 75.5h.1M121.2 56.1h.1M147.0 39.4h.1M174.4 25.4h.1M203.1 14.4h.1M232.9 6.4h.1M263.3 1.6h.1Z", "kind": "path", "width": 587.9674653522789, "height": 587.9674653522789}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 560, "id": "panel-rim", "fill": {"kind": "solid", "color": "#FFD866"}, "kind": "shape", "width": 1080, "height": 790, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V790H0Z", "kind": "path", "width": 1080, "height": 790}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 574, "id": "panel", "fill": {"kind": "solid", "color": "#FFFBF2"}, "kind": "shape", "width": 1080, "height": 776, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V776H0Z", "kind": "path", "width": 1080, "height": 776}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "header", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 1080, "height": 740, "source": {"kind": "artwork", "artworkId": "marigold-toran"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 124, "y": 607, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#360614"}, "kind": "shape", "width": 833, "height": 155, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 132, "y": 653, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#865A35", "offset": 0, "opacity": 1}, {"color": "#FFD866", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#FFD866", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#865A35", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 817, "height": 93, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V23A408.5 69 0 0 0 817 23V0Z", "kind": "path", "width": 817, "height": 92.44500000000001}, "isLocked": true, "rotation": 0}, {"x": 132, "y": 584, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#8E0F35", "offset": 0, "opacity": 1}, {"color": "#A53F5D", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 817, "height": 139, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 133, "y": 119, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 776, "height": 589, "source": {"kind": "artwork", "artworkId": "mithai-gift-box"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 753, "y": 355, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#360614"}, "kind": "shape", "width": 290, "height": 290, "stroke": null, "opacity": 0.35, "geometry": {"data": "M290.0 145.0L277.3 162.4L285.1 182.5L268.2 196.0L270.6 217.5L250.8 226.2L247.5 247.5L226.2 250.8L217.5 270.6L196.0 268.2L182.5 285.1L162.4 277.3L145.0 290.0L127.6 277.3L107.5 285.1L94.0 268.2L72.5 270.6L63.8 250.8L42.5 247.5L39.2 226.2L19.4 217.5L21.8 196.0L4.9 182.5L12.7 162.4L0.0 145.0L12.7 127.6L4.9 107.5L21.8 94.0L19.4 72.5L39.2 63.8L42.5 42.5L63.8 39.2L72.5 19.4L94.0 21.8L107.5 4.9L127.6 12.7L145.0 0.0L162.4 12.7L182.5 4.9L196.0 21.8L217.5 19.4L226.2 39.2L247.5 42.5L250.8 63.8L270.6 72.5L268.2 94.0L285.1 107.5L277.3 127.6Z", "kind": "path", "width": 290, "height": 290}, "isLocked": true, "rotation": 8}, {"x": 754, "y": 347, "id": "seal", "fill": {"kind": "solid", "color": "#FFD866"}, "kind": "shape", "width": 290, "height": 290, "stroke": null, "opacity": 1, "geometry": {"data": "M290.0 145.0L277.3 162.4L285.1 182.5L268.2 196.0L270.6 217.5L250.8 226.2L247.5 247.5L226.2 250.8L217.5 270.6L196.0 268.2L182.5 285.1L162.4 277.3L145.0 290.0L127.6 277.3L107.5 285.1L94.0 268.2L72.5 270.6L63.8 250.8L42.5 247.5L39.2 226.2L19.4 217.5L21.8 196.0L4.9 182.5L12.7 162.4L0.0 145.0L12.7 127.6L4.9 107.5L21.8 94.0L19.4 72.5L39.2 63.8L42.5 42.5L63.8 39.2L72.5 19.4L94.0 21.8L107.5 4.9L127.6 12.7L145.0 0.0L162.4 12.7L182.5 4.9L196.0 21.8L217.5 19.4L226.2 39.2L247.5 42.5L250.8 63.8L270.6 72.5L268.2 94.0L285.1 107.5L277.3 127.6Z", "kind": "path", "width": 290, "height": 290}, "isLocked": true, "rotation": 8}, {"x": 779, "y": 371, "id": "seal-ring", "fill": null, "kind": "shape", "width": 241, "height": 241, "stroke": {"color": "#360614", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 145}, "isLocked": true, "rotation": 8}, {"x": 80, "y": 771, "id": "headline-1", "kind": "text", "role": "headline", "text": "दिवाली", "color": "#8E0F35", "width": 920, "fontId": "rozha-one", "height": 208, "shadow": null, "opacity": 1, "fontSize": 154, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 80, "y": 888, "id": "headline-2", "kind": "text", "role": "headline", "text": "धमाका", "color": "#8E0F35", "width": 920, "fontId": "rozha-one", "height": 208, "shadow": null, "opacity": 1, "fontSize": 154, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 796, "y": 413, "id": "offer", "kind": "text", "role": "discount", "text": "20%", "color": "#360614", "width": 215, "fontId": "fraunces-extrabold", "height": 97, "shadow": null, "opacity": 1, "fontSize": 92, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 80, "y": 1050, "id": "subheadline", "kind": "text", "role": "subheadline", "text": "काजू कतली पर", "color": "#8E0F35", "width": 920, "fontId": "rozha-one", "height": 71, "shadow": null, "opacity": 1, "fontSize": 52, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 785, "y": 513, "id": "offer-suffix", "kind": "text", "role": "note", "text": "की छूट", "color": "#360614", "width": 215, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}], "backgroundColor": "#8E0F35"}], "palette": ["#FFFFFF", "#FFD866", "#360614"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#360614", "nameFontId": "playfair-bold", "accentColor": "#8E0F35", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}}', '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#360614", "nameFontId": "playfair-bold", "accentColor": "#8E0F35", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}', '{"look": {"slots": {"hero": "mithai-gift-box", "header": "marigold-toran", "backdrop": "kolam-lattice-light"}, "hasRays": false, "palette": {"kind": "derived", "tone": "solid", "color": "#8E0F35", "secondColor": null}, "layoutId": "cameo", "typefaceId": "festive", "backingShape": "petals", "heroOverflow": 0, "textRotation": 0}, "wording": {"copy": {"items": [], "offer": {"role": "discount", "text": "20%"}, "headline": "दिवाली\nधमाका", "itemPrices": [], "offerSuffix": "की छूट", "subheadline": "काजू कतली पर", "callToAction": "आज ही ऑर्डर करें"}, "notes": [], "factFields": ["subheadline", "offer"], "extraOffers": []}, "language": "hi"}', 'cameo/solid #8E0F35 /8511bb7d08115f5e'),
	('34246111-7822-4d2b-a2ec-08906e8e04e2', 2, '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FFF3CF", "offset": 0, "opacity": 1}, {"color": "#FFDC7A", "offset": 0.5, "opacity": 1}, {"color": "#FFBC55", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "block-print-butti-dark"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 380, "y": 154, "id": "backing-rear", "fill": {"kind": "solid", "color": "#D9731A"}, "kind": "shape", "width": 680, "height": 680, "stroke": null, "opacity": 1, "geometry": {"data": "M384.7 57.9C390.5 21.0 425.3 32.0 445.1 16.6C452.0 40.7 486.6 52.2 469.7 85.5L469.7 85.5C486.6 52.2 516.3 73.4 539.8 64.9C539.0 89.9 568.4 111.6 541.9 138.1L541.9 138.1C568.4 111.6 590.1 141.0 615.1 140.2C606.6 163.7 627.8 193.4 594.5 210.3L594.5 210.3C627.8 193.4 639.3 228.0 663.4 234.9C648.0 254.7 659.0 289.5 622.1 295.3L622.1 295.3C659.0 289.5 659.3 325.9 680.0 340.0C659.3 354.1 659.0 390.5 622.1 384.7L622.1 384.7C659.0 390.5 648.0 425.3 663.4 445.1C639.3 452.0 627.8 486.6 594.5 469.7L594.5 469.7C627.8 486.6 606.6 516.3 615.1 539.8C590.1 539.0 568.4 568.4 541.9 541.9L541.9 541.9C568.4 568.4 539.0 590.1 539.8 615.1C516.3 606.6 486.6 627.8 469.7 594.5L469.7 594.5C486.6 627.8 452.0 639.3 445.1 663.4C425.3 648.0 390.5 659.0 384.7 622.1L384.7 622.1C390.5 659.0 354.1 659.3 340.0 680.0C325.9 659.3 289.5 659.0 295.3 622.1L295.3 622.1C289.5 659.0 254.7 648.0 234.9 663.4C228.0 639.3 193.4 627.8 210.3 594.5L210.3 594.5C193.4 627.8 163.7 606.6 140.2 615.1C141.0 590.1 111.6 568.4 138.1 541.9L138.1 541.9C111.6 568.4 89.9 539.0 64.9 539.8C73.4 516.3 52.2 486.6 85.5 469.7L85.5 469.7C52.2 486.6 40.7 452.0 16.6 445.1C32.0 425.3 21.0 390.5 57.9 384.7L57.9 384.7C21.0 390.5 20.7 354.1 0.0 340.0C20.7 325.9 21.0 289.5 57.9 295.3L57.9 295.3C21.0 289.5 32.0 254.7 16.6 234.9C40.7 228.0 52.2 193.4 85.5 210.3L85.5 210.3C52.2 193.4 73.4 163.7 64.9 140.2C89.9 141.0 111.6 111.6 138.1 138.1L138.1 138.1C111.6 111.6 141.0 89.9 140.2 64.9C163.7 73.4 193.4 52.2 210.3 85.5L210.3 85.5C193.4 52.2 228.0 40.7 234.9 16.6C254.7 32.0 289.5 21.0 295.3 57.9L295.3 57.9C289.5 21.0 325.9 20.7 340.0 0.0C354.1 20.7 390.5 21.0 384.7 57.9Z", "kind": "path", "width": 680, "height": 680}, "isLocked": true, "rotation": 0}, {"x": 380, "y": 154, "id": "backing-front", "fill": {"kind": "solid", "color": "#FFD978"}, "kind": "shape", "width": 680, "height": 680, "stroke": {"color": "#D9731A", "width": 3}, "opacity": 1, "geometry": {"data": "M340.0 54.4C340.0 17.0 376.1 22.4 393.2 4.2C403.8 26.8 439.8 32.8 428.3 68.4L428.3 68.4C439.8 32.8 472.4 49.1 494.4 37.1C497.5 61.9 529.9 78.7 507.9 108.9L507.9 108.9C529.9 78.7 555.8 104.3 580.4 99.6C575.7 124.2 601.3 150.1 571.1 172.1L571.1 172.1C601.3 150.1 618.1 182.5 642.9 185.6C630.9 207.6 647.2 240.2 611.6 251.7L611.6 251.7C647.2 240.2 653.2 276.2 675.8 286.8C657.6 303.9 663.0 340.0 625.6 340.0L625.6 340.0C663.0 340.0 657.6 376.1 675.8 393.2C653.2 403.8 647.2 439.8 611.6 428.3L611.6 428.3C647.2 439.8 630.9 472.4 642.9 494.4C618.1 497.5 601.3 529.9 571.1 507.9L571.1 507.9C601.3 529.9 575.7 555.8 580.4 580.4C555.8 575.7 529.9 601.3 507.9 571.1L507.9 571.1C529.9 601.3 497.5 618.1 494.4 642.9C472.4 630.9 439.8 647.2 428.3 611.6L428.3 611.6C439.8 647.2 403.8 653.2 393.2 675.8C376.1 657.6 340.0 663.0 340.0 625.6L340.0 625.6C340.0 663.0 303.9 657.6 286.8 675.8C276.2 653.2 240.2 647.2 251.7 611.6L251.7 611.6C240.2 647.2 207.6 630.9 185.6 642.9C182.5 618.1 150.1 601.3 172.1 571.1L172.1 571.1C150.1 601.3 124.2 575.7 99.6 580.4C104.3 555.8 78.7 529.9 108.9 507.9L108.9 507.9C78.7 529.9 61.9 497.5 37.1 494.4C49.1 472.4 32.8 439.8 68.4 428.3L68.4 428.3C32.8 439.8 26.8 403.8 4.2 393.2C22.4 376.1 17.0 340.0 54.4 340.0L54.4 340.0C17.0 340.0 22.4 303.9 4.2 286.8C26.8 276.2 32.8 240.2 68.4 251.7L68.4 251.7C32.8 240.2 49.1 207.6 37.1 185.6C61.9 182.5 78.7 150.1 108.9 172.1L108.9 172.1C78.7 150.1 104.3 124.2 99.6 99.6C124.2 104.3 150.1 78.7 172.1 108.9L172.1 108.9C150.1 78.7 182.5 61.9 185.6 37.1C207.6 49.1 240.2 32.8 251.7 68.4L251.7 68.4C240.2 32.8 276.2 26.8 286.8 4.2C303.9 22.4 340.0 17.0 340.0 54.4Z", "kind": "path", "width": 680, "height": 680}, "isLocked": true, "rotation": 0}, {"x": 445, "y": 218, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#FFF8E0", "offset": 0, "opacity": 1}, {"color": "#FFD978", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 551, "height": 551, "stroke": {"color": "#D9731A", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 460, "y": 234, "id": "backing-beads", "fill": null, "kind": "shape", "width": 521, "height": 521, "stroke": {"color": "#D9731A", "width": 7.431428571428572}, "opacity": 1, "geometry": {"data": "M260.1 0.0h.1M287.3 1.4h.1M314.2 5.7h.1M340.5 12.7h.1M365.9 22.5h.1M390.1 34.8h.1M413.0 49.7h.1M434.1 66.8h.1M453.4 86.1h.1M470.5 107.2h.1M485.4 130.1h.1M497.7 154.3h.1M507.5 179.7h.1M514.5 206.0h.1M518.8 232.9h.1M520.2 260.1h.1M518.8 287.3h.1M514.5 314.2h.1M507.5 340.5h.1M497.7 365.9h.1M485.4 390.1h.1M470.5 413.0h.1M453.4 434.1h.1M434.1 453.4h.1M413.0 470.5h.1M390.1 485.4h.1M365.9 497.7h.1M340.5 507.5h.1M314.2 514.5h.1M287.3 518.8h.1M260.1 520.2h.1M232.9 518.8h.1M206.0 514.5h.1M179.7 507.5h.1M154.3 497.7h.1M130.0 485.4h.1M107.2 470.5h.1M86.1 453.4h.1M66.8 434.1h.1M49.7 413.0h.1M34.8 390.2h.1M22.5 365.9h.1M12.7 340.5h.1M5.7 314.2h.1M1.4 287.3h.1M0.0 260.1h.1M1.4 232.9h.1M5.7 206.0h.1M12.7 179.7h.1M22.5 154.3h.1M34.8 130.0h.1M49.7 107.2h.1M66.8 86.1h.1M86.1 66.8h.1M107.2 49.7h.1M130.0 34.8h.1M154.3 22.5h.1M179.7 12.7h.1M206.0 5.7h.1M232.9 1.4h.1Z", "kind": "path", "width": 520.2, "height": 520.2}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 689, "id": "band", "fill": {"kind": "solid", "color": "#7A2410"}, "kind": "shape", "width": 1080, "height": 661, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 689, "id": "band-edge", "fill": {"kind": "solid", "color": "#D9731A"}, "kind": "shape", "width": 1080, "height": 8, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "header", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 1080, "height": 100, "source": {"kind": "artwork", "artworkId": "mango-leaf-toran"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 372, "y": 609, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#C4440F"}, "kind": "shape", "width": 696, "height": 132, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 380, "y": 648, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#CC5713", "offset": 0, "opacity": 1}, {"color": "#D9731A", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#D9731A", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#CC5713", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 680, "height": 77, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V19A340 58 0 0 0 680 19V0Z", "kind": "path", "width": 680, "height": 76.80000000000001}, "isLocked": true, "rotation": 0}, {"x": 380, "y": 590, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#FFD978", "offset": 0, "opacity": 1}, {"color": "#FFF8E0", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 680, "height": 116, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 348, "y": 160, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 710, "height": 538, "source": {"kind": "artwork", "artworkId": "mithai-gift-box"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 64, "y": 348, "id": "offer", "kind": "text", "role": "discount", "text": "20%", "color": "#A30F26", "width": 290, "fontId": "poppins-bold", "height": 171, "shadow": null, "opacity": 1, "fontSize": 131, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 802, "id": "headline-1", "kind": "text", "role": "headline", "text": "दिवाली", "color": "#FFD978", "width": 952, "fontId": "baloo-devanagari", "height": 169, "shadow": {"blur": 0.02, "color": "#7A2410", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 125, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 950, "id": "headline-2", "kind": "text", "role": "headline", "text": "काजू कतली ऑफ़र", "color": "#FFDC7A", "width": 952, "fontId": "baloo-devanagari", "height": 169, "shadow": {"blur": 0.02, "color": "#7A2410", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 125, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 749, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "ख़ास ऑफ़र", "color": "#FFDC7A", "width": 600, "fontId": "baloo-devanagari", "height": 59, "shadow": null, "opacity": 1, "fontSize": 43, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 499, "id": "offer-suffix", "kind": "text", "role": "note", "text": "की छूट", "color": "#5E1A0C", "width": 290, "fontId": "noto-sans-devanagari", "height": 51, "shadow": null, "opacity": 1, "fontSize": 34, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "backgroundColor": "#FFF3CF"}], "palette": ["#A30F26", "#175226", "#5E1A0C", "#7A2410"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#7A1020", "nameFontId": "fraunces-extrabold", "accentColor": "#A30F26", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFF6E3", "headerTextColor": "#5E1A0C"}}', '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#7A1020", "nameFontId": "fraunces-extrabold", "accentColor": "#A30F26", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFF6E3", "headerTextColor": "#5E1A0C"}', '{"look": {"slots": {"hero": "mithai-gift-box", "header": "mango-leaf-toran", "backdrop": "block-print-butti-dark"}, "hasRays": false, "palette": {"kind": "catalog", "paletteId": "harvest"}, "layoutId": "cover-story", "typefaceId": "warm", "backingShape": "petals", "heroOverflow": 0, "textRotation": 0}, "wording": {"copy": {"items": [], "offer": {"role": "discount", "text": "20%"}, "eyebrow": "ख़ास ऑफ़र", "headline": "दिवाली\nकाजू कतली ऑफ़र", "itemPrices": [], "offerSuffix": "की छूट", "callToAction": "स्वाद ज़रूर लें"}, "notes": [], "factFields": ["offer"], "extraOffers": []}, "language": "hi"}', 'cover-story/harvest/01749b2cf221c501'),
	('34246111-7822-4d2b-a2ec-08906e8e04e2', 3, '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#0A7378", "offset": 0, "opacity": 1}, {"color": "#096063", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "kolam-lattice-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 90, "y": 100, "id": "arch-outline", "fill": null, "kind": "shape", "width": 900, "height": 1270, "stroke": {"color": "#F1C75B", "width": 2}, "opacity": 1, "geometry": {"data": "M0 1270V320A64 64 0 0 1 16 250A64 64 0 0 1 64 184A64 64 0 0 1 140 129A64 64 0 0 1 238 87A64 64 0 0 1 352 62C362 10 426 30 450 -14C474 30 538 10 548 62A64 64 0 0 1 662 87A64 64 0 0 1 760 129A64 64 0 0 1 836 184A64 64 0 0 1 884 250A64 64 0 0 1 900 320V1270Z", "kind": "path", "width": 900, "height": 1270}, "isLocked": true, "rotation": 0}, {"x": 110, "y": 120, "id": "arch", "fill": {"kind": "gradient", "stops": [{"color": "#04262E", "offset": 0, "opacity": 1}, {"color": "#096063", "offset": 0.5, "opacity": 1}, {"color": "#179C9A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 860, "height": 1230, "stroke": {"color": "#F1C75B", "width": 8}, "opacity": 1, "geometry": {"data": "M0 1230V300A61 61 0 0 1 16 235A61 61 0 0 1 61 174A61 61 0 0 1 134 123A61 61 0 0 1 228 85A61 61 0 0 1 336 62C346 10 406 30 430 -14C454 30 514 10 524 62A61 61 0 0 1 632 85A61 61 0 0 1 726 123A61 61 0 0 1 799 174A61 61 0 0 1 844 235A61 61 0 0 1 860 300V1230Z", "kind": "path", "width": 860, "height": 1230}, "isLocked": true, "rotation": 0}, {"x": 241, "y": 682, "id": "backing-rear", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 598, "height": 598, "stroke": null, "opacity": 1, "geometry": {"data": "M338.0 50.9C343.1 18.4 373.7 28.1 391.0 14.6C397.2 35.7 427.6 45.9 412.7 75.1L412.7 75.1C427.6 45.9 453.6 64.5 474.3 57.1C473.6 79.0 499.4 98.1 476.2 121.3L476.2 121.3C499.4 98.1 518.4 123.8 540.4 123.1C532.9 143.8 551.6 169.9 522.3 184.8L522.3 184.8C551.6 169.9 561.7 200.3 582.8 206.4C569.4 223.8 579.0 254.3 546.6 259.5L546.6 259.5C579.0 254.3 579.3 286.4 597.5 298.7C579.3 311.1 579.0 343.1 546.6 338.0L546.6 338.0C579.0 343.1 569.4 373.7 582.8 391.0C561.7 397.2 551.6 427.6 522.3 412.7L522.3 412.7C551.6 427.6 532.9 453.6 540.4 474.3C518.4 473.6 499.4 499.4 476.2 476.2L476.2 476.2C499.4 499.4 473.6 518.4 474.3 540.4C453.6 532.9 427.6 551.6 412.7 522.3L412.7 522.3C427.6 551.6 397.2 561.7 391.0 582.8C373.7 569.4 343.1 579.0 338.0 546.6L338.0 546.6C343.1 579.0 311.1 579.3 298.7 597.5C286.4 579.3 254.3 579.0 259.5 546.6L259.5 546.6C254.3 579.0 223.8 569.4 206.4 582.8C200.3 561.7 169.9 551.6 184.8 522.3L184.8 522.3C169.9 551.6 143.8 532.9 123.1 540.4C123.8 518.4 98.1 499.4 121.3 476.2L121.3 476.2C98.1 499.4 79.0 473.6 57.1 474.3C64.5 453.6 45.9 427.6 75.1 412.7L75.1 412.7C45.9 427.6 35.7 397.2 14.6 391.0C28.1 373.7 18.4 343.1 50.9 338.0L50.9 338.0C18.4 343.1 18.2 311.1 0.0 298.7C18.2 286.4 18.4 254.3 50.9 259.5L50.9 259.5C18.4 254.3 28.1 223.8 14.6 206.4C35.7 200.3 45.9 169.9 75.1 184.8L75.1 184.8C45.9 169.9 64.5 143.8 57.1 123.1C79.0 123.8 98.1 98.1 121.3 121.3L121.3 121.3C98.1 98.1 123.8 79.0 123.1 57.1C143.8 64.5 169.9 45.9 184.8 75.1L184.8 75.1C169.9 45.9 200.3 35.7 206.4 14.6C223.8 28.1 254.3 18.4 259.5 50.9L259.5 50.9C254.3 18.4 286.4 18.2 298.7 0.0C311.1 18.2 343.1 18.4 338.0 50.9Z", "kind": "path", "width": 597.4661159900879, "height": 597.4661159900879}, "isLocked": true, "rotation": 0}, {"x": 241, "y": 682, "id": "backing-front", "fill": {"kind": "solid", "color": "#0A7378"}, "kind": "shape", "width": 598, "height": 598, "stroke": {"color": "#F1C75B", "width": 3}, "opacity": 1, "geometry": {"data": "M298.7 47.8C298.7 14.9 330.4 19.7 345.5 3.7C354.8 23.6 386.4 28.8 376.3 60.1L376.3 60.1C386.4 28.8 415.1 43.2 434.4 32.6C437.1 54.4 465.5 69.1 446.2 95.7L446.2 95.7C465.5 69.1 488.4 91.6 510.0 87.5C505.8 109.1 528.3 131.9 501.7 151.2L501.7 151.2C528.3 131.9 543.1 160.4 564.9 163.1C554.3 182.4 568.6 211.0 537.4 221.2L537.4 221.2C568.6 211.0 573.9 242.7 593.8 252.0C577.7 267.0 582.5 298.7 549.7 298.7L549.7 298.7C582.5 298.7 577.7 330.4 593.8 345.5C573.9 354.8 568.6 386.4 537.4 376.3L537.4 376.3C568.6 386.4 554.3 415.1 564.9 434.4C543.1 437.1 528.3 465.5 501.7 446.2L501.7 446.2C528.3 465.5 505.8 488.4 510.0 510.0C488.4 505.8 465.5 528.3 446.2 501.7L446.2 501.7C465.5 528.3 437.1 543.1 434.4 564.9C415.1 554.3 386.4 568.6 376.3 537.4L376.3 537.4C386.4 568.6 354.8 573.9 345.5 593.8C330.4 577.7 298.7 582.5 298.7 549.7L298.7 549.7C298.7 582.5 267.0 577.7 252.0 593.8C242.7 573.9 211.0 568.6 221.2 537.4L221.2 537.4C211.0 568.6 182.4 554.3 163.1 564.9C160.4 543.1 131.9 528.3 151.2 501.7L151.2 501.7C131.9 528.3 109.1 505.8 87.5 510.0C91.6 488.4 69.1 465.5 95.7 446.2L95.7 446.2C69.1 465.5 54.4 437.1 32.6 434.4C43.2 415.1 28.8 386.4 60.1 376.3L60.1 376.3C28.8 386.4 23.6 354.8 3.7 345.5C19.7 330.4 14.9 298.7 47.8 298.7L47.8 298.7C14.9 298.7 19.7 267.0 3.7 252.0C23.6 242.7 28.8 211.0 60.1 221.2L60.1 221.2C28.8 211.0 43.2 182.4 32.6 163.1C54.4 160.4 69.1 131.9 95.7 151.2L95.7 151.2C69.1 131.9 91.6 109.1 87.5 87.5C109.1 91.6 131.9 69.1 151.2 95.7L151.2 95.7C131.9 69.1 160.4 54.4 163.1 32.6C182.4 43.2 211.0 28.8 221.2 60.1L221.2 60.1C211.0 28.8 242.7 23.6 252.0 3.7C267.0 19.7 298.7 14.9 298.7 47.8Z", "kind": "path", "width": 597.4661159900879, "height": 597.4661159900879}, "isLocked": true, "rotation": 0}, {"x": 298, "y": 739, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#179C9A", "offset": 0, "opacity": 1}, {"color": "#0A7378", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 484, "height": 484, "stroke": {"color": "#F1C75B", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 311, "y": 752, "id": "backing-beads", "fill": null, "kind": "shape", "width": 458, "height": 458, "stroke": {"color": "#F1C75B", "width": 6.529451124748818}, "opacity": 1, "geometry": {"data": "M228.5 0.0h.1M252.4 1.3h.1M276.0 5.0h.1M299.2 11.2h.1M321.5 19.8h.1M342.8 30.6h.1M362.9 43.6h.1M381.4 58.7h.1M398.4 75.6h.1M413.4 94.2h.1M426.4 114.3h.1M437.3 135.6h.1M445.9 157.9h.1M452.1 181.0h.1M455.8 204.6h.1M457.1 228.5h.1M455.8 252.4h.1M452.1 276.0h.1M445.9 299.2h.1M437.3 321.5h.1M426.4 342.8h.1M413.4 362.9h.1M398.4 381.4h.1M381.4 398.4h.1M362.9 413.4h.1M342.8 426.4h.1M321.5 437.3h.1M299.2 445.9h.1M276.0 452.1h.1M252.4 455.8h.1M228.5 457.1h.1M204.6 455.8h.1M181.0 452.1h.1M157.9 445.9h.1M135.6 437.3h.1M114.3 426.4h.1M94.2 413.4h.1M75.6 398.4h.1M58.7 381.4h.1M43.6 362.9h.1M30.6 342.8h.1M19.8 321.5h.1M11.2 299.2h.1M5.0 276.0h.1M1.3 252.4h.1M0.0 228.5h.1M1.3 204.6h.1M5.0 181.0h.1M11.2 157.9h.1M19.8 135.6h.1M30.6 114.3h.1M43.6 94.2h.1M58.7 75.6h.1M75.6 58.7h.1M94.2 43.6h.1M114.3 30.6h.1M135.6 19.8h.1M157.9 11.2h.1M181.0 5.0h.1M204.6 1.3h.1Z", "kind": "path", "width": 457.0615787324173, "height": 457.0615787324173}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1099, "id": "floor", "fill": {"kind": "gradient", "stops": [{"color": "#08585E", "offset": 0, "opacity": 1}, {"color": "#052E35", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 252, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1099, "id": "floor-edge", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.7, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 112, "y": 1041, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#04262E"}, "kind": "shape", "width": 856, "height": 159, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 120, "y": 1089, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#636640", "offset": 0, "opacity": 1}, {"color": "#F1C75B", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#F1C75B", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#636640", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 840, "height": 96, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V24A420 71 0 0 0 840 24V0Z", "kind": "path", "width": 840, "height": 95.4}, "isLocked": true, "rotation": 0}, {"x": 120, "y": 1017, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#0A7378", "offset": 0, "opacity": 1}, {"color": "#179C9A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 840, "height": 143, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 109, "y": 665, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 863, "height": 488, "source": {"kind": "artwork", "artworkId": "diyas-on-rangoli"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 0, "id": "header", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 1080, "height": 400, "source": {"kind": "artwork", "artworkId": "jasmine-rose-garland"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 779, "y": 710, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#04262E"}, "kind": "shape", "width": 260, "height": 260, "stroke": null, "opacity": 0.35, "geometry": {"data": "M260.0 130.0L248.6 145.6L255.6 163.6L240.5 175.8L242.6 195.0L224.9 202.8L221.9 221.9L202.8 224.9L195.0 242.6L175.8 240.5L163.6 255.6L145.6 248.6L130.0 260.0L114.4 248.6L96.4 255.6L84.2 240.5L65.0 242.6L57.2 224.9L38.1 221.9L35.1 202.8L17.4 195.0L19.5 175.8L4.4 163.6L11.4 145.6L0.0 130.0L11.4 114.4L4.4 96.4L19.5 84.2L17.4 65.0L35.1 57.2L38.1 38.1L57.2 35.1L65.0 17.4L84.2 19.5L96.4 4.4L114.4 11.4L130.0 0.0L145.6 11.4L163.6 4.4L175.8 19.5L195.0 17.4L202.8 35.1L221.9 38.1L224.9 57.2L242.6 65.0L240.5 84.2L255.6 96.4L248.6 114.4Z", "kind": "path", "width": 260, "height": 260}, "isLocked": true, "rotation": 8}, {"x": 780, "y": 702, "id": "seal", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 260, "height": 260, "stroke": null, "opacity": 1, "geometry": {"data": "M260.0 130.0L248.6 145.6L255.6 163.6L240.5 175.8L242.6 195.0L224.9 202.8L221.9 221.9L202.8 224.9L195.0 242.6L175.8 240.5L163.6 255.6L145.6 248.6L130.0 260.0L114.4 248.6L96.4 255.6L84.2 240.5L65.0 242.6L57.2 224.9L38.1 221.9L35.1 202.8L17.4 195.0L19.5 175.8L4.4 163.6L11.4 145.6L0.0 130.0L11.4 114.4L4.4 96.4L19.5 84.2L17.4 65.0L35.1 57.2L38.1 38.1L57.2 35.1L65.0 17.4L84.2 19.5L96.4 4.4L114.4 11.4L130.0 0.0L145.6 11.4L163.6 4.4L175.8 19.5L195.0 17.4L202.8 35.1L221.9 38.1L224.9 57.2L242.6 65.0L240.5 84.2L255.6 96.4L248.6 114.4Z", "kind": "path", "width": 260, "height": 260}, "isLocked": true, "rotation": 8}, {"x": 802, "y": 724, "id": "seal-ring", "fill": null, "kind": "shape", "width": 216, "height": 216, "stroke": {"color": "#04262E", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 130}, "isLocked": true, "rotation": 8}, {"x": 200, "y": 323, "id": "headline-1", "kind": "text", "role": "headline", "text": "काजू कतली", "color": "#FFFFFF", "width": 680, "fontId": "baloo-devanagari", "height": 188, "shadow": {"blur": 0.02, "color": "#04262E", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 139, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 200, "y": 508, "id": "headline-2", "kind": "text", "role": "headline", "text": "ऑफ़र", "color": "#FFD53D", "width": 680, "fontId": "baloo-devanagari", "height": 188, "shadow": {"blur": 0.02, "color": "#04262E", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 139, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 818, "y": 746, "id": "offer", "kind": "text", "role": "discount", "text": "20%", "color": "#04262E", "width": 193, "fontId": "poppins-bold", "height": 114, "shadow": null, "opacity": 1, "fontSize": 87, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 340, "y": 241, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "दिवाली", "color": "#FFD53D", "width": 400, "fontId": "baloo-devanagari", "height": 95, "shadow": null, "opacity": 1, "fontSize": 70, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 808, "y": 853, "id": "offer-suffix", "kind": "text", "role": "note", "text": "की छूट", "color": "#04262E", "width": 193, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}], "backgroundColor": "#064A52"}], "palette": ["#FFFFFF", "#FFD53D", "#04262E"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#04303A", "nameFontId": "fraunces-extrabold", "accentColor": "#D9145A", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}}', '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#04303A", "nameFontId": "fraunces-extrabold", "accentColor": "#D9145A", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}', '{"look": {"slots": {"hero": "diyas-on-rangoli", "header": "jasmine-rose-garland", "backdrop": "kolam-lattice-light"}, "hasRays": false, "palette": {"kind": "catalog", "paletteId": "peacock"}, "layoutId": "arch", "typefaceId": "warm", "backingShape": "petals", "heroOverflow": 0, "textRotation": 0}, "wording": {"copy": {"items": [], "offer": {"role": "discount", "text": "20%"}, "eyebrow": "दिवाली", "headline": "काजू कतली\nऑफ़र", "itemPrices": [], "offerSuffix": "की छूट", "callToAction": "अभी ऑर्डर करें"}, "notes": [], "factFields": ["eyebrow", "offer"], "extraOffers": []}, "language": "hi"}', 'arch/peacock/21988d70cbc562c6');


INSERT INTO public.applied_writes (user_id, created_at, record_id, idempotency_key) VALUES
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.276+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.402+00', '390bae8c-4dd6-4a5f-a322-710a5e5f9afe', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.455+00', 'b98fc4b1-d8ae-45a1-bb3a-78ddb29ae569', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.66+00', '0787ba89-8827-448c-88a7-f325e88e1fd0', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.787+00', '0787ba89-8827-448c-88a7-f325e88e1fd0', 'edit'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:44.865+00', '465add6f-7b34-4890-891f-a73c2beca999', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.02+00', '532142df-1d9b-456b-8db4-f65f28274ca3', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.136+00', '17873481-f505-47d4-9e60-887501596bca', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.219+00', 'f3db103d-237c-43d0-8031-58a7ba0736a9', '2020-01-01T10:00:00.000Z'),
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:11.061+00', '413ce2ba-9975-473d-bf6d-6f2ded1f5380', '2020-01-01T10:00:00.000Z'),
	('5333a240-9aac-4607-94dd-90d8031a058f', '2027-01-11 07:07:13.395+00', '329ef8c6-bb2c-4658-8dce-95b0f564ef44', '2020-01-01T10:00:00.000Z'),
	('2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:13.991+00', 'd4d7652a-2345-4a6a-95e4-d9b816586a83', '2020-01-01T10:00:00.000Z'),
	('2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.023+00', '9bc130f5-96b9-4136-bf3d-46dd0d3e2dc4', '2020-01-01T10:00:00.000Z'),
	('2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.049+00', '987ef69c-864d-4bc6-a87d-96ff0686ddfd', '2020-01-01T10:00:00.000Z'),
	('2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.174+00', 'd4c7531d-6a72-4e3b-8833-f316e312fb65', '2020-01-01T10:00:00.000Z'),
	('2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.228+00', '6d1b050a-f30d-4d07-a70b-8c096e56a071', '2020-01-01T10:00:00.000Z');


INSERT INTO public.brand_kits (id, user_id, created_at, name, logo_path, phone, email, website, address, tagline, primary_color, updated_at, deleted_at, upi_id) VALUES
	('ff30c0fd-462a-417f-961f-061e5fb0b936', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.311+00', 'शर्मा मिष्ठान', '/media/521ce1a0-897a-46a1-9d40-af15a2a45ff4', '+919000000001', 'sharma@example.com', 'https://sharma.example', 'सदर बाज़ार, जयपुर', 'शुद्ध देसी घी 🪔', '#8E0F35', '2020-01-01 10:00:00+00', NULL, 'sharma@okbank'),
	('390bae8c-4dd6-4a5f-a322-710a5e5f9afe', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.41+00', 'Sample Cafe', NULL, NULL, NULL, NULL, NULL, NULL, '#8E0F35', '2020-01-01 10:00:00+00', NULL, NULL),
	('b98fc4b1-d8ae-45a1-bb3a-78ddb29ae569', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.466+00', '', NULL, NULL, NULL, NULL, NULL, NULL, '#8E0F35', '2020-01-01 10:00:00+00', '2027-01-11 07:06:42.495+00', NULL),
	('d4d7652a-2345-4a6a-95e4-d9b816586a83', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:13.999+00', 'शर्मा मिष्ठान', '/media/84b283f2-4c3c-483b-9922-7b18a01a6b2a', '+919000000001', 'sharma@example.com', 'https://sharma.example', 'सदर बाज़ार, जयपुर', 'शुद्ध देसी घी 🪔', '#8E0F35', '2020-01-01 10:00:00+00', NULL, 'sharma@okbank'),
	('9bc130f5-96b9-4136-bf3d-46dd0d3e2dc4', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.025+00', 'Sample Cafe', NULL, NULL, NULL, NULL, NULL, NULL, '#8E0F35', '2020-01-01 10:00:00+00', NULL, NULL),
	('987ef69c-864d-4bc6-a87d-96ff0686ddfd', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.053+00', '', NULL, NULL, NULL, NULL, NULL, NULL, '#8E0F35', '2020-01-01 10:00:00+00', '2027-01-11 07:07:14.073+00', NULL);


INSERT INTO public.catalog_versions (version) VALUES
	('cut');


INSERT INTO public.categories (id, name, icon, sort_index) VALUES
	('restaurant', '{"as": "ৰেষ্টুৰেণ্ট", "bn": "রেস্তোরাঁ", "en": "Restaurant", "gu": "રેસ્ટોરન્ટ", "hi": "रेस्टोरेंट", "kn": "ರೆಸ್ಟೋರೆಂಟ್", "ml": "റെസ്റ്റോറന്റ്", "mr": "रेस्टॉरंट", "or": "ରେଷ୍ଟୁରାଣ୍ଟ", "pa": "ਰੈਸਟੋਰੈਂਟ", "ta": "உணவகம்", "te": "రెస్టారెంట్", "ur": "ریستوران"}', 'restaurant', 0),
	('salon', '{"as": "চেলুন", "bn": "সেলুন", "en": "Salon", "gu": "સલૂન", "hi": "सैलून", "kn": "ಸಲೂನ್", "ml": "സലൂൺ", "mr": "सलून", "or": "ସେଲୁନ୍", "pa": "ਸੈਲੂਨ", "ta": "அழகு நிலையம்", "te": "సెలూన్", "ur": "سیلون"}', 'salon', 1),
	('coaching', '{"as": "কোচিং", "bn": "কোচিং", "en": "Coaching", "gu": "કોચિંગ", "hi": "कोचिंग", "kn": "ಕೋಚಿಂಗ್", "ml": "കോച്ചിംഗ്", "mr": "कोचिंग", "or": "କୋଚିଂ", "pa": "ਕੋਚਿੰਗ", "ta": "பயிற்சி மையம்", "te": "కోచింగ్", "ur": "کوچنگ"}', 'coaching', 2),
	('fitness', '{"as": "ফিটনেছ", "bn": "ফিটনেস", "en": "Fitness", "gu": "ફિટનેસ", "hi": "फ़िटनेस", "kn": "ಫಿಟ್‌ನೆಸ್", "ml": "ഫിറ്റ്നസ്", "mr": "फिटनेस", "or": "ଫିଟନେସ୍", "pa": "ਫਿਟਨੈੱਸ", "ta": "உடற்பயிற்சி", "te": "ఫిట్‌నెస్", "ur": "فٹنس"}', 'fitness', 3),
	('real-estate', '{"as": "ৰিয়েল ইষ্টেট", "bn": "রিয়েল এস্টেট", "en": "Real estate", "gu": "રિયલ એસ્ટેટ", "hi": "रियल एस्टेट", "kn": "ರಿಯಲ್ ಎಸ್ಟೇಟ್", "ml": "റിയൽ എസ്റ്റേറ്റ്", "mr": "रिअल इस्टेट", "or": "ରିଅଲ୍ ଇଷ୍ଟେଟ୍", "pa": "ਰੀਅਲ ਅਸਟੇਟ", "ta": "ரியல் எஸ்டேட்", "te": "రియల్ ఎస్టేట్", "ur": "رئیل اسٹیٹ"}', 'real-estate', 4),
	('construction', '{"as": "নিৰ্মাণ", "bn": "নির্মাণ", "en": "Construction", "gu": "બાંધકામ", "hi": "निर्माण", "kn": "ನಿರ್ಮಾಣ", "ml": "നിർമ്മാണം", "mr": "बांधकाम", "or": "ନିର୍ମାଣ", "pa": "ਉਸਾਰੀ", "ta": "கட்டுமானம்", "te": "నిర్మాణం", "ur": "تعمیرات"}', 'construction', 5),
	('electronics', '{"as": "ইলেক্ট্ৰনিক্স", "bn": "ইলেকট্রনিক্স", "en": "Electronics", "gu": "ઇલેક્ટ્રોનિક્સ", "hi": "इलेक्ट्रॉनिक्स", "kn": "ಎಲೆಕ್ಟ್ರಾನಿಕ್ಸ್", "ml": "ഇലക്ട്രോണിക്സ്", "mr": "इलेक्ट्रॉनिक्स", "or": "ଇଲେକ୍ଟ୍ରୋନିକ୍ସ", "pa": "ਇਲੈਕਟ੍ਰਾਨਿਕਸ", "ta": "எலக்ட்ரானிக்ஸ்", "te": "ఎలక్ట్రానిక్స్", "ur": "الیکٹرانکس"}', 'electronics', 6),
	('travel', '{"as": "ভ্ৰমণ", "bn": "ভ্রমণ", "en": "Travel", "gu": "પ્રવાસ", "hi": "ट्रैवल", "kn": "ಪ್ರವಾಸ", "ml": "യാത്ര", "mr": "पर्यटन", "or": "ଭ୍ରମଣ", "pa": "ਟਰੈਵਲ", "ta": "சுற்றுலா", "te": "ట్రావెల్స్", "ur": "سیر و سفر"}', 'travel', 7),
	('automotive', '{"as": "যান-বাহন", "bn": "গাড়ি", "en": "Automotive", "gu": "વાહન", "hi": "ऑटोमोबाइल", "kn": "ವಾಹನ", "ml": "വാഹനം", "mr": "वाहन", "or": "ଯାନବାହନ", "pa": "ਗੱਡੀਆਂ", "ta": "வாகனம்", "te": "వాహనాలు", "ur": "گاڑیاں"}', 'automotive', 8),
	('clothing', '{"as": "কাপোৰ", "bn": "পোশাক", "en": "Clothing", "gu": "કપડાં", "hi": "कपड़े", "kn": "ಉಡುಪು", "ml": "വസ്ത്രങ്ങൾ", "mr": "कपडे", "or": "ପୋଷାକ", "pa": "ਕੱਪੜੇ", "ta": "ஆடைகள்", "te": "దుస్తులు", "ur": "ملبوسات"}', 'clothing', 9),
	('jewellery', '{"as": "অলংকাৰ", "bn": "গয়না", "en": "Jewellery", "gu": "ઘરેણાં", "hi": "ज्वेलरी", "kn": "ಆಭರಣ", "ml": "ജ്വല്ലറി", "mr": "दागिने", "or": "ଅଳଙ୍କାର", "pa": "ਗਹਿਣੇ", "ta": "நகைகள்", "te": "నగలు", "ur": "زیورات"}', 'jewellery', 10),
	('grocery', '{"as": "গেলামাল", "bn": "মুদিখানা", "en": "Grocery", "gu": "કરિયાણું", "hi": "किराना", "kn": "ದಿನಸಿ", "ml": "പലചരക്ക്", "mr": "किराणा", "or": "ତେଜରାତି", "pa": "ਕਰਿਆਨਾ", "ta": "மளிகை", "te": "కిరాణా", "ur": "کرانہ"}', 'grocery', 11),
	('pharmacy', '{"as": "ঔষধালয়", "bn": "ওষুধের দোকান", "en": "Pharmacy", "gu": "મેડિકલ સ્ટોર", "hi": "मेडिकल स्टोर", "kn": "ಔಷಧಾಲಯ", "ml": "ഫാർമസി", "mr": "मेडिकल", "or": "ଔଷଧ ଦୋକାନ", "pa": "ਮੈਡੀਕਲ ਸਟੋਰ", "ta": "மருந்தகம்", "te": "మందుల షాపు", "ur": "میڈیکل اسٹور"}', 'pharmacy', 12),
	('clinic', '{"as": "ক্লিনিক", "bn": "ক্লিনিক", "en": "Clinic", "gu": "દવાખાનું", "hi": "क्लिनिक", "kn": "ಕ್ಲಿನಿಕ್", "ml": "ക്ലിനിക്ക്", "mr": "दवाखाना", "or": "କ୍ଲିନିକ୍", "pa": "ਕਲੀਨਿਕ", "ta": "கிளினிக்", "te": "క్లినిక్", "ur": "کلینک"}', 'clinic', 13),
	('sweets-bakery', '{"as": "মিঠাই আৰু বেকাৰী", "bn": "মিষ্টি ও বেকারি", "en": "Sweets & bakery", "gu": "મીઠાઈ અને બેકરી", "hi": "मिठाई और बेकरी", "kn": "ಸಿಹಿತಿಂಡಿ, ಬೇಕರಿ", "ml": "മധുരം, ബേക്കറി", "mr": "मिठाई व बेकरी", "or": "ମିଠା ଓ ବେକେରୀ", "pa": "ਮਠਿਆਈ ਤੇ ਬੇਕਰੀ", "ta": "இனிப்பு, பேக்கரி", "te": "స్వీట్స్, బేకరీ", "ur": "مٹھائی اور بیکری"}', 'sweets-bakery', 14),
	('wholesale', '{"as": "পাইকাৰী", "bn": "পাইকারি", "en": "Wholesale", "gu": "જથ્થાબંધ", "hi": "थोक व्यापार", "kn": "ಸಗಟು", "ml": "മൊത്തവ്യാപാരം", "mr": "घाऊक व्यापार", "or": "ପାଇକାରୀ", "pa": "ਥੋਕ", "ta": "மொத்த விற்பனை", "te": "హోల్‌సేల్", "ur": "تھوک"}', 'wholesale', 15),
	('professional-services', '{"as": "পেছাদাৰী সেৱা", "bn": "পেশাদার পরিষেবা", "en": "Professionals", "gu": "વ્યાવસાયિક સેવા", "hi": "पेशेवर सेवाएँ", "kn": "ವೃತ್ತಿಪರ ಸೇವೆ", "ml": "പ്രൊഫഷണൽ സേവനം", "mr": "व्यावसायिक सेवा", "or": "ବୃତ୍ତିଗତ ସେବା", "pa": "ਪੇਸ਼ੇਵਰ ਸੇਵਾਵਾਂ", "ta": "தொழில்முறை சேவை", "te": "వృత్తి సేవలు", "ur": "پیشہ ورانہ خدمات"}', 'professional-services', 16),
	('startup-agency', '{"as": "ষ্টাৰ্টআপ, এজেন্সী", "bn": "স্টার্টআপ ও এজেন্সি", "en": "Startup & agency", "gu": "સ્ટાર્ટઅપ, એજન્સી", "hi": "स्टार्टअप और एजेंसी", "kn": "ಸ್ಟಾರ್ಟಪ್, ಏಜೆನ್ಸಿ", "ml": "സ്റ്റാർട്ടപ്പ്, ഏജൻസി", "mr": "स्टार्टअप व एजन्सी", "or": "ଷ୍ଟାର୍ଟଅପ୍ ଓ ଏଜେନ୍ସି", "pa": "ਸਟਾਰਟਅੱਪ ਤੇ ਏਜੰਸੀ", "ta": "ஸ்டார்ட்அப், ஏஜென்சி", "te": "స్టార్టప్, ఏజెన్సీ", "ur": "اسٹارٹ اپ، ایجنسی"}', 'startup-agency', 17),
	('home-services', '{"as": "ঘৰুৱা সেৱা", "bn": "গৃহ পরিষেবা", "en": "Home services", "gu": "ઘરેલુ સેવાઓ", "hi": "घरेलू सेवाएँ", "kn": "ಗೃಹ ಸೇವೆಗಳು", "ml": "ഗാർഹിക സേവനം", "mr": "घरगुती सेवा", "or": "ଘରୋଇ ସେବା", "pa": "ਘਰੇਲੂ ਸੇਵਾਵਾਂ", "ta": "வீட்டுச் சேவைகள்", "te": "గృహ సేవలు", "ur": "گھریلو خدمات"}', 'home-services', 18),
	('agriculture', '{"as": "কৃষি", "bn": "কৃষি", "en": "Agriculture", "gu": "ખેતી", "hi": "खेती", "kn": "ಕೃಷಿ", "ml": "കൃഷി", "mr": "शेती", "or": "କୃଷି", "pa": "ਖੇਤੀਬਾੜੀ", "ta": "விவசாயம்", "te": "వ్యవసాయం", "ur": "زراعت"}', 'agriculture', 19),
	('general', '{"as": "সকলো ব্যৱসায়", "bn": "সব ব্যবসা", "en": "Any business", "gu": "દરેક વ્યવસાય", "hi": "सभी व्यवसाय", "kn": "ಎಲ್ಲಾ ವ್ಯಾಪಾರ", "ml": "എല്ലാ ബിസിനസും", "mr": "सर्व व्यवसाय", "or": "ସବୁ ବ୍ୟବସାୟ", "pa": "ਹਰ ਕਾਰੋਬਾਰ", "ta": "எல்லா வணிகமும்", "te": "అన్ని వ్యాపారాలు", "ur": "ہر کاروبار"}', 'general', 20);


INSERT INTO public.chat_messages (id, sequence, user_id, created_at, idempotency_key, role, text, suggestions, template_ids, follow_ups, context) OVERRIDING SYSTEM VALUE VALUES
	('1bff8a1d-7369-4831-8e2c-2c3855b62d6a', 1, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:12.563+00', 'message', 'user', 'Diwali offer ideas', '[]', '{}', '{}', NULL),
	('62a4f88a-031d-429e-b519-3ff8022585e0', 2, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:12.565+00', 'message', 'assistant', 'Diwali is on Fri, 29 October. Post your offer a few days ahead, and a plain greeting on the day. Try a combo: your best seller with a drink or a sweet. Pick an offer you can afford, or tell me your price or discount.', '[{"kind": "headline", "text": "दिवाली सेल", "language": "hi"}, {"kind": "headline", "text": "दीपावली", "language": "hi"}, {"kind": "offer", "text": "हर कॉम्बो के साथ ड्रिंक मुफ़्त", "language": "hi"}, {"kind": "offer", "text": "फ़ैमिली पैक ख़ास दाम पर", "language": "hi"}, {"kind": "callToAction", "text": "स्वाद ज़रूर लें", "language": "hi"}]', '{ca57a76a-1c74-8e54-8de5-635d061f12d4,5e02c3e5-819c-86b8-811d-c7d555b3ff1b,6b9a7c74-25ad-8959-8d98-fcad5aa702cb,50eab205-4de4-88db-847b-e06864c56be3,a5d73abe-e1e5-85e3-8269-92143a13d606,8c4abab0-4daa-8ee9-8e5a-142608ac2ae7}', '{"Make it shorter","Write in English","More ideas"}', '{"idea": {"need": "festival", "tone": null, "prompt": "Diwali offer ideas", "language": "hi", "occasionId": "diwali", "shownLineIds": ["headline0", "headline1", "offer0", "offer1", "callToAction0"], "figureChanges": [], "currentLineIds": ["headline0", "headline1", "offer0", "offer1", "callToAction0"]}, "replyLanguage": "en"}');


INSERT INTO public.credit_ledger (id, sequence, user_id, delta, reason, ref_id, product_id, description, refunded_reason, created_at) OVERRIDING SYSTEM VALUE VALUES
	('48715841-6c82-4d4d-87b3-024d42fb8678', 1, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', 50, 'purchase', '1b43d2ac-d82d-4648-b6c9-d79a73fba247', 'credits-50', NULL, NULL, '2027-01-11 07:06:42.092+00'),
	('760722be-bd48-4f9f-9b9f-8003bf3fe36c', 2, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', -2, 'premium_template', '6fa84861-28eb-4204-b961-c6544d172293', NULL, 'मिठाई के डिब्बे', NULL, '2027-01-11 07:06:44.928+00'),
	('53012808-b4dc-4931-adbb-1879b81851b7', 3, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', -4, 'ai_generate', 'cd05d57e-4cfb-4089-be46-6bed66569d01', NULL, 'Pongal special: filter coffee at Rs 20', NULL, '2027-01-11 07:06:45.243+00'),
	('ee497b2e-7a6c-4b26-9184-1e93eaad8c9e', 4, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', 4, 'refund', 'cd05d57e-4cfb-4089-be46-6bed66569d01', NULL, 'Pongal special: filter coffee at Rs 20', 'ai_generate', '2027-01-11 07:06:45.394+00'),
	('8baa1de6-b5d1-4120-a1dd-1842fd003772', 5, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', -2, 'hd_export', '236c5499-7664-442a-8481-291a08154035', NULL, 'Weekend offer', NULL, '2027-01-11 07:06:45.463+00'),
	('91f0e6a1-71d0-4bee-b4c1-bebc7a66ce85', 6, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', 2, 'refund', '236c5499-7664-442a-8481-291a08154035', NULL, 'Weekend offer', 'hd_export', '2027-01-11 07:06:55.201+00'),
	('4e2f2d55-2917-4d31-a59b-9dc08ea6e828', 7, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', -2, 'hd_export', 'c4194c6a-fb74-40c1-96ad-8f6a6cc01908', NULL, 'Weekend offer', NULL, '2027-01-11 07:06:55.575+00'),
	('48022e23-5762-43c5-9c86-b4c8335fd8d1', 8, 'e5faf7b0-9e77-479d-abe8-935a48ac088f', -4, 'ai_generate', '34246111-7822-4d2b-a2ec-08906e8e04e2', NULL, 'दिवाली पर काजू कतली पर 20% छूट', NULL, '2027-01-11 07:07:09.969+00'),
	('23f99d79-f62b-4fa1-93df-a0fe7d55dccd', 9, '02a1dee3-5bbf-44b4-99ee-2942b740e394', 20, 'purchase', '2c40decd-37d5-486b-b4a4-3c03f237c0f7', 'credits-20', NULL, NULL, '2027-01-11 07:07:13.672+00'),
	('302f434e-cde5-416c-80c1-216113392ee8', 10, '2c134805-a5ff-4c44-8624-122207e51204', 20, 'purchase', '4be203af-6d86-49f1-874a-71306393330d', 'credits-20', NULL, NULL, '2027-01-11 07:07:13.869+00'),
	('7478b3f5-9dc0-4e10-90b6-fa532aa5356b', 11, '2c134805-a5ff-4c44-8624-122207e51204', -4, 'ai_generate', '10b58ed4-3934-45b5-bb83-203bb6b8cbff', NULL, 'Pongal special: filter coffee at Rs 20', NULL, '2027-01-11 07:07:14.365+00');


INSERT INTO public.designs (id, user_id, created_at, brand_kit_id, template_id, source, type, title, layers_json, music_track_id, status, updated_at, deleted_at, change_sequence) VALUES
	('0787ba89-8827-448c-88a7-f325e88e1fd0', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.681+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', 'b965285b-8ae8-882c-8475-002aceff505a', 'template', 'poster', 'Weekend offer', '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FFF6E3", "offset": 0, "opacity": 1}, {"color": "#FFE9C2", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "mandala-corner-bronze"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 46, "y": 46, "id": "outline", "fill": null, "kind": "shape", "width": 988, "height": 688, "stroke": {"color": "#FFC21E", "width": 3}, "opacity": 1, "geometry": {"data": "M54 0H934A54 54 0 0 1 988 54V634A54 54 0 0 1 934 688H54A54 54 0 0 1 0 634V54A54 54 0 0 1 54 0Z", "kind": "path", "width": 988, "height": 688}, "isLocked": true, "rotation": 0}, {"x": 60, "y": 60, "id": "photo", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "rounded", "role": "photo", "width": 960, "height": 660, "source": {"kind": "artwork", "artworkId": "photo-gulab-jamun"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 749, "y": 578, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#7A150C"}, "kind": "shape", "width": 280, "height": 280, "stroke": null, "opacity": 0.35, "geometry": {"data": "M280.0 140.0L267.7 156.8L275.2 176.2L259.0 189.3L261.2 210.0L242.2 218.4L239.0 239.0L218.4 242.2L210.0 261.2L189.3 259.0L176.2 275.2L156.8 267.7L140.0 280.0L123.2 267.7L103.8 275.2L90.7 259.0L70.0 261.2L61.6 242.2L41.0 239.0L37.8 218.4L18.8 210.0L21.0 189.3L4.8 176.2L12.3 156.8L0.0 140.0L12.3 123.2L4.8 103.8L21.0 90.7L18.8 70.0L37.8 61.6L41.0 41.0L61.6 37.8L70.0 18.8L90.7 21.0L103.8 4.8L123.2 12.3L140.0 0.0L156.8 12.3L176.2 4.8L189.3 21.0L210.0 18.8L218.4 37.8L239.0 41.0L242.2 61.6L261.2 70.0L259.0 90.7L275.2 103.8L267.7 123.2Z", "kind": "path", "width": 280, "height": 280}, "isLocked": true, "rotation": 8}, {"x": 750, "y": 570, "id": "seal", "fill": {"kind": "solid", "color": "#FFC21E"}, "kind": "shape", "width": 280, "height": 280, "stroke": null, "opacity": 1, "geometry": {"data": "M280.0 140.0L267.7 156.8L275.2 176.2L259.0 189.3L261.2 210.0L242.2 218.4L239.0 239.0L218.4 242.2L210.0 261.2L189.3 259.0L176.2 275.2L156.8 267.7L140.0 280.0L123.2 267.7L103.8 275.2L90.7 259.0L70.0 261.2L61.6 242.2L41.0 239.0L37.8 218.4L18.8 210.0L21.0 189.3L4.8 176.2L12.3 156.8L0.0 140.0L12.3 123.2L4.8 103.8L21.0 90.7L18.8 70.0L37.8 61.6L41.0 41.0L61.6 37.8L70.0 18.8L90.7 21.0L103.8 4.8L123.2 12.3L140.0 0.0L156.8 12.3L176.2 4.8L189.3 21.0L210.0 18.8L218.4 37.8L239.0 41.0L242.2 61.6L261.2 70.0L259.0 90.7L275.2 103.8L267.7 123.2Z", "kind": "path", "width": 280, "height": 280}, "isLocked": true, "rotation": 8}, {"x": 774, "y": 594, "id": "seal-ring", "fill": null, "kind": "shape", "width": 233, "height": 233, "stroke": {"color": "#4A0A08", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 140}, "isLocked": true, "rotation": 8}, {"x": 64, "y": 791, "id": "headline-1", "kind": "text", "role": "headline", "text": "गुलाब", "color": "#7A150C", "width": 670, "fontId": "baloo-devanagari", "height": 144, "shadow": null, "opacity": 1, "fontSize": 106, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 906, "id": "headline-2", "kind": "text", "role": "headline", "text": "जामुन", "color": "#1D6230", "width": 670, "fontId": "baloo-devanagari", "height": 144, "shadow": null, "opacity": 1, "fontSize": 106, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 790, "y": 632, "id": "offer", "kind": "text", "role": "price", "text": "₹320", "color": "#4A0A08", "width": 208, "fontId": "poppins-bold", "height": 106, "shadow": null, "opacity": 1, "fontSize": 81, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 64, "y": 1069, "id": "body", "kind": "text", "role": "body", "text": "नरम, गरम और रसीले", "color": "#3A1A10", "width": 670, "fontId": "anek-devanagari", "height": 54, "shadow": null, "opacity": 1, "fontSize": 36, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 780, "y": 733, "id": "offer-suffix", "kind": "text", "role": "note", "text": "प्रति किलो", "color": "#4A0A08", "width": 208, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 64, "y": 765, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "आज ही बने, ताज़ा", "color": "#983808", "width": 670, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 0, "y": 0, "id": "cee5befa-ccb4-441d-8459-ea6711141ba5", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "photo", "width": 500, "height": 200, "source": {"kind": "media", "mediaId": "977c915e-5bcb-4f2d-8419-060a2fdb3b8c"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 60, "y": 700, "id": "whatsApp", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "whatsApp", "opacity": 1, "isLocked": false, "rotation": 0}, {"x": 380, "y": 700, "id": "upi", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "upi", "opacity": 1, "isLocked": false, "rotation": 0}, {"x": 700, "y": 700, "id": "website", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "website", "opacity": 1, "isLocked": false, "rotation": 0}], "backgroundColor": "#FFF6E3"}], "palette": ["#7A150C", "#1D6230", "#983808", "#3A1A10", "#FFC21E"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF3DC", "nameFontId": "fraunces-extrabold", "accentColor": "#FFC21E", "bottomInset": 0, "accentTextColor": "#4A0A08", "backgroundColor": "#4A0A08", "headerTextColor": "#3A1A10"}}', NULL, 'ready', '2027-01-11 07:06:42.755+00', NULL, 4),
	('465add6f-7b34-4890-891f-a73c2beca999', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:44.875+00', NULL, 'b965285b-8ae8-882c-8475-002aceff505a', 'template', 'poster', 'Weekend offer', '{"aspect": "1:1", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FFF6E3", "offset": 0, "opacity": 1}, {"color": "#FFE9C2", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1080, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1080, "source": {"kind": "artwork", "artworkId": "mandala-corner-bronze"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 516, "y": 56, "id": "outline", "fill": null, "kind": "shape", "width": 524, "height": 808, "stroke": {"color": "#FFC21E", "width": 3}, "opacity": 1, "geometry": {"data": "M262 0H262A262 262 0 0 1 524 262V794A14 14 0 0 1 510 808H14A14 14 0 0 1 0 794V262A262 262 0 0 1 262 0Z", "kind": "path", "width": 524, "height": 808}, "isLocked": true, "rotation": 0}, {"x": 530, "y": 70, "id": "photo", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "arch", "role": "photo", "width": 496, "height": 780, "source": {"kind": "artwork", "artworkId": "photo-gulab-jamun"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 754, "y": 583, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#7A150C"}, "kind": "shape", "width": 270, "height": 270, "stroke": null, "opacity": 0.35, "geometry": {"data": "M270.0 135.0L258.1 151.2L265.4 169.9L249.7 182.5L251.9 202.5L233.5 210.6L230.5 230.5L210.6 233.5L202.5 251.9L182.5 249.7L169.9 265.4L151.2 258.1L135.0 270.0L118.8 258.1L100.1 265.4L87.5 249.7L67.5 251.9L59.4 233.5L39.5 230.5L36.5 210.6L18.1 202.5L20.3 182.5L4.6 169.9L11.9 151.2L0.0 135.0L11.9 118.8L4.6 100.1L20.3 87.5L18.1 67.5L36.5 59.4L39.5 39.5L59.4 36.5L67.5 18.1L87.5 20.3L100.1 4.6L118.8 11.9L135.0 0.0L151.2 11.9L169.9 4.6L182.5 20.3L202.5 18.1L210.6 36.5L230.5 39.5L233.5 59.4L251.9 67.5L249.7 87.5L265.4 100.1L258.1 118.8Z", "kind": "path", "width": 270, "height": 270}, "isLocked": true, "rotation": 8}, {"x": 755, "y": 575, "id": "seal", "fill": {"kind": "solid", "color": "#FFC21E"}, "kind": "shape", "width": 270, "height": 270, "stroke": null, "opacity": 1, "geometry": {"data": "M270.0 135.0L258.1 151.2L265.4 169.9L249.7 182.5L251.9 202.5L233.5 210.6L230.5 230.5L210.6 233.5L202.5 251.9L182.5 249.7L169.9 265.4L151.2 258.1L135.0 270.0L118.8 258.1L100.1 265.4L87.5 249.7L67.5 251.9L59.4 233.5L39.5 230.5L36.5 210.6L18.1 202.5L20.3 182.5L4.6 169.9L11.9 151.2L0.0 135.0L11.9 118.8L4.6 100.1L20.3 87.5L18.1 67.5L36.5 59.4L39.5 39.5L59.4 36.5L67.5 18.1L87.5 20.3L100.1 4.6L118.8 11.9L135.0 0.0L151.2 11.9L169.9 4.6L182.5 20.3L202.5 18.1L210.6 36.5L230.5 39.5L233.5 59.4L251.9 67.5L249.7 87.5L265.4 100.1L258.1 118.8Z", "kind": "path", "width": 270, "height": 270}, "isLocked": true, "rotation": 8}, {"x": 778, "y": 598, "id": "seal-ring", "fill": null, "kind": "shape", "width": 225, "height": 225, "stroke": {"color": "#4A0A08", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 135}, "isLocked": true, "rotation": 8}, {"x": 64, "y": 282, "id": "headline-1", "kind": "text", "role": "headline", "text": "குலாப்", "color": "#7A150C", "width": 430, "fontId": "baloo-tamil", "height": 135, "shadow": null, "opacity": 1, "fontSize": 96, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 399, "id": "headline-2", "kind": "text", "role": "headline", "text": "ஜாமூன்", "color": "#1D6230", "width": 430, "fontId": "baloo-tamil", "height": 135, "shadow": null, "opacity": 1, "fontSize": 96, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 794, "y": 631, "id": "offer", "kind": "text", "role": "price", "text": "₹320", "color": "#4A0A08", "width": 200, "fontId": "poppins-bold", "height": 102, "shadow": null, "opacity": 1, "fontSize": 78, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 64, "y": 564, "id": "body", "kind": "text", "role": "body", "text": "ஜீராவில் ஊறிய\nஇனிய சுவை", "color": "#3A1A10", "width": 430, "fontId": "anek-tamil", "height": 111, "shadow": null, "opacity": 1, "fontSize": 38, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 215, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "இன்றே தயாரித்தது", "color": "#983808", "width": 430, "fontId": "noto-sans-tamil", "height": 54, "shadow": null, "opacity": 1, "fontSize": 37, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 784, "y": 729, "id": "offer-suffix", "kind": "text", "role": "note", "text": "ஒரு கிலோ", "color": "#4A0A08", "width": 200, "fontId": "noto-sans-tamil", "height": 44, "shadow": null, "opacity": 1, "fontSize": 30, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 50, "y": 40, "id": "cee5befa-ccb4-441d-8459-ea6711141ba5", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "photo", "width": 400, "height": 160, "source": {"kind": "media", "mediaId": "977c915e-5bcb-4f2d-8419-060a2fdb3b8c"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 400, "y": 544, "id": "whatsApp", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "whatsApp", "opacity": 1, "isLocked": false, "rotation": 0}, {"x": 496, "y": 232, "id": "upi", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "upi", "opacity": 1, "isLocked": false, "rotation": 0}, {"x": 760, "y": 304, "id": "website", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "website", "opacity": 1, "isLocked": false, "rotation": 0}], "origin": {"layoutId": "photo-slot", "ownTexts": {}, "sceneIndex": 0}, "backgroundColor": "#FFF6E3"}], "palette": ["#7A150C", "#1D6230", "#983808", "#3A1A10", "#FFC21E"], "version": 1, "language": "ta", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF3DC", "nameFontId": "fraunces-extrabold", "accentColor": "#FFC21E", "bottomInset": 0, "accentTextColor": "#4A0A08", "backgroundColor": "#4A0A08", "headerTextColor": "#3A1A10"}}', NULL, 'draft', '2020-01-01 10:00:00+00', NULL, 7),
	('6fa84861-28eb-4204-b961-c6544d172293', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:44.973+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', '8cf32ce9-36f0-8d91-8e43-8b8d749ec214', 'template', 'poster', 'मिठाई के डिब्बे', '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#064A52", "offset": 0, "opacity": 1}, {"color": "#096063", "offset": 0.5, "opacity": 1}, {"color": "#04303A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "bokeh-lights-gold"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 163, "y": 70, "id": "backing-front", "fill": {"kind": "gradient", "stops": [{"color": "#179C9A", "offset": 0, "opacity": 1}, {"color": "#0A7378", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 754, "height": 754, "stroke": {"color": "#F1C75B", "width": 3}, "opacity": 1, "geometry": {"data": "M376.8 26.4C385.4 -7.4 453.8 0.3 454.7 35.2L454.7 35.2C470.7 4.1 535.7 26.9 528.8 61.1L528.8 61.1C551.2 34.4 609.6 71.0 595.2 102.8L595.2 102.8C623.0 81.8 671.8 130.5 650.7 158.3L650.7 158.3C682.5 144.0 719.2 202.3 692.5 224.7L692.5 224.7C726.7 217.8 749.4 282.9 718.4 298.8L718.4 298.8C753.2 299.7 761.0 368.1 727.2 376.8L727.2 376.8C761.0 385.4 753.2 453.8 718.4 454.7L718.4 454.7C749.4 470.7 726.7 535.7 692.5 528.8L692.5 528.8C719.2 551.2 682.5 609.6 650.7 595.2L650.7 595.2C671.8 623.0 623.0 671.8 595.2 650.7L595.2 650.7C609.6 682.5 551.2 719.2 528.8 692.5L528.8 692.5C535.7 726.7 470.7 749.4 454.7 718.4L454.7 718.4C453.8 753.2 385.4 761.0 376.8 727.2L376.8 727.2C368.1 761.0 299.7 753.2 298.8 718.4L298.8 718.4C282.9 749.4 217.8 726.7 224.7 692.5L224.7 692.5C202.3 719.2 144.0 682.5 158.3 650.7L158.3 650.7C130.5 671.8 81.8 623.0 102.8 595.2L102.8 595.2C71.0 609.6 34.4 551.2 61.1 528.8L61.1 528.8C26.9 535.7 4.1 470.7 35.2 454.7L35.2 454.7C0.3 453.8 -7.4 385.4 26.4 376.8L26.4 376.8C-7.4 368.1 0.3 299.7 35.2 298.8L35.2 298.8C4.1 282.9 26.9 217.8 61.1 224.7L61.1 224.7C34.4 202.3 71.0 144.0 102.8 158.3L102.8 158.3C81.8 130.5 130.5 81.8 158.3 102.8L158.3 102.8C144.0 71.0 202.3 34.4 224.7 61.1L224.7 61.1C217.8 26.9 282.9 4.1 298.8 35.2L298.8 35.2C299.7 0.3 368.1 -7.4 376.8 26.4Z", "kind": "path", "width": 753.5248459652321, "height": 753.5248459652321}, "isLocked": true, "rotation": 0}, {"x": 212, "y": 119, "id": "backing-beads", "fill": null, "kind": "shape", "width": 656, "height": 656, "stroke": {"color": "#F1C75B", "width": 9.36523737128217}, "opacity": 1, "geometry": {"data": "M327.8 0.0h.1M362.0 1.8h.1M395.9 7.2h.1M429.1 16.0h.1M461.1 28.3h.1M491.7 43.9h.1M520.4 62.6h.1M547.1 84.2h.1M571.4 108.5h.1M593.0 135.1h.1M611.7 163.9h.1M627.2 194.5h.1M639.5 226.5h.1M648.4 259.6h.1M653.8 293.5h.1M655.6 327.8h.1M653.8 362.0h.1M648.4 395.9h.1M639.5 429.1h.1M627.2 461.1h.1M611.7 491.7h.1M593.0 520.4h.1M571.4 547.1h.1M547.1 571.4h.1M520.4 593.0h.1M491.7 611.7h.1M461.1 627.2h.1M429.1 639.5h.1M395.9 648.4h.1M362.0 653.8h.1M327.8 655.6h.1M293.5 653.8h.1M259.6 648.4h.1M226.5 639.5h.1M194.5 627.2h.1M163.9 611.7h.1M135.1 593.0h.1M108.5 571.4h.1M84.2 547.1h.1M62.6 520.4h.1M43.9 491.7h.1M28.3 461.1h.1M16.0 429.1h.1M7.2 395.9h.1M1.8 362.0h.1M0.0 327.8h.1M1.8 293.5h.1M7.2 259.6h.1M16.0 226.5h.1M28.3 194.5h.1M43.9 163.9h.1M62.6 135.1h.1M84.2 108.5h.1M108.5 84.2h.1M135.1 62.6h.1M163.9 43.9h.1M194.5 28.3h.1M226.5 16.0h.1M259.6 7.2h.1M293.5 1.8h.1Z", "kind": "path", "width": 655.5666159897519, "height": 655.5666159897519}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 517, "id": "panel-rim", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 1080, "height": 833, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V833H0Z", "kind": "path", "width": 1080, "height": 833}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 531, "id": "panel", "fill": {"kind": "solid", "color": "#FFFBF2"}, "kind": "shape", "width": 1080, "height": 819, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V819H0Z", "kind": "path", "width": 1080, "height": 819}, "isLocked": true, "rotation": 0}, {"x": 133, "y": 567, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#04262E"}, "kind": "shape", "width": 815, "height": 152, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 141, "y": 613, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#636640", "offset": 0, "opacity": 1}, {"color": "#F1C75B", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#F1C75B", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#636640", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 799, "height": 90, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V22A399.5 68 0 0 0 799 22V0Z", "kind": "path", "width": 799, "height": 89.915}, "isLocked": true, "rotation": 0}, {"x": 141, "y": 545, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#0A7378", "offset": 0, "opacity": 1}, {"color": "#179C9A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 799, "height": 136, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 142, "y": 89, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 760, "height": 576, "source": {"kind": "artwork", "artworkId": "mithai-gift-box"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 753, "y": 312, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#04262E"}, "kind": "shape", "width": 290, "height": 290, "stroke": null, "opacity": 0.35, "geometry": {"data": "M290.0 145.0L277.3 162.4L285.1 182.5L268.2 196.0L270.6 217.5L250.8 226.2L247.5 247.5L226.2 250.8L217.5 270.6L196.0 268.2L182.5 285.1L162.4 277.3L145.0 290.0L127.6 277.3L107.5 285.1L94.0 268.2L72.5 270.6L63.8 250.8L42.5 247.5L39.2 226.2L19.4 217.5L21.8 196.0L4.9 182.5L12.7 162.4L0.0 145.0L12.7 127.6L4.9 107.5L21.8 94.0L19.4 72.5L39.2 63.8L42.5 42.5L63.8 39.2L72.5 19.4L94.0 21.8L107.5 4.9L127.6 12.7L145.0 0.0L162.4 12.7L182.5 4.9L196.0 21.8L217.5 19.4L226.2 39.2L247.5 42.5L250.8 63.8L270.6 72.5L268.2 94.0L285.1 107.5L277.3 127.6Z", "kind": "path", "width": 290, "height": 290}, "isLocked": true, "rotation": 8}, {"x": 754, "y": 304, "id": "seal", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 290, "height": 290, "stroke": null, "opacity": 1, "geometry": {"data": "M290.0 145.0L277.3 162.4L285.1 182.5L268.2 196.0L270.6 217.5L250.8 226.2L247.5 247.5L226.2 250.8L217.5 270.6L196.0 268.2L182.5 285.1L162.4 277.3L145.0 290.0L127.6 277.3L107.5 285.1L94.0 268.2L72.5 270.6L63.8 250.8L42.5 247.5L39.2 226.2L19.4 217.5L21.8 196.0L4.9 182.5L12.7 162.4L0.0 145.0L12.7 127.6L4.9 107.5L21.8 94.0L19.4 72.5L39.2 63.8L42.5 42.5L63.8 39.2L72.5 19.4L94.0 21.8L107.5 4.9L127.6 12.7L145.0 0.0L162.4 12.7L182.5 4.9L196.0 21.8L217.5 19.4L226.2 39.2L247.5 42.5L250.8 63.8L270.6 72.5L268.2 94.0L285.1 107.5L277.3 127.6Z", "kind": "path", "width": 290, "height": 290}, "isLocked": true, "rotation": 8}, {"x": 779, "y": 329, "id": "seal-ring", "fill": null, "kind": "shape", "width": 241, "height": 241, "stroke": {"color": "#04262E", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 145}, "isLocked": true, "rotation": 8}, {"x": 80, "y": 783, "id": "headline-1", "kind": "text", "role": "headline", "text": "मिठाई के", "color": "#0A7378", "width": 920, "fontId": "rozha-one", "height": 168, "shadow": null, "opacity": 1, "fontSize": 124, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 80, "y": 916, "id": "headline-2", "kind": "text", "role": "headline", "text": "डिब्बे", "color": "#D9145A", "width": 920, "fontId": "rozha-one", "height": 168, "shadow": null, "opacity": 1, "fontSize": 124, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 796, "y": 378, "id": "offer", "kind": "text", "role": "price", "text": "₹499", "color": "#04262E", "width": 215, "fontId": "fraunces-extrabold", "height": 82, "shadow": null, "opacity": 1, "fontSize": 78, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 240, "y": 742, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "तोहफ़े में दें मिठास", "color": "#D9145A", "width": 600, "fontId": "rozha-one", "height": 53, "shadow": null, "opacity": 1, "fontSize": 39, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 80, "y": 1057, "id": "body", "kind": "text", "role": "body", "text": "काजू कतली, लड्डू और बर्फ़ी", "color": "#04262E", "width": 920, "fontId": "anek-devanagari", "height": 51, "shadow": null, "opacity": 1, "fontSize": 34, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 786, "y": 466, "id": "offer-suffix", "kind": "text", "role": "note", "text": "से शुरू", "color": "#04262E", "width": 215, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}], "backgroundColor": "#064A52"}], "palette": ["#FFFFFF", "#FFD53D", "#04262E"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#04303A", "nameFontId": "playfair-bold", "accentColor": "#D9145A", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}}', NULL, 'draft', '2027-01-11 07:06:44.966+00', NULL, 8),
	('532142df-1d9b-456b-8db4-f65f28274ca3', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.029+00', NULL, NULL, 'blank', 'poster', '', NULL, NULL, 'draft', '2027-01-11 07:06:45.058+00', '2027-01-11 07:06:45.058+00', 10),
	('17873481-f505-47d4-9e60-887501596bca', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.141+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', '15b7596a-6368-8ea5-8483-0a7177800b2a', 'template', 'video', 'Weekend offer', '{"video": {"music": {"trackId": "bazaar-bounce", "startSec": 0}, "particles": "confetti", "transition": "slide"}, "aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#3D0D6E", "offset": 0, "opacity": 1}, {"color": "#5B1690", "offset": 0.5, "opacity": 1}, {"color": "#24084F", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "dots-and-circles-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": -266, "y": 591, "id": "sweep-stripe-top", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 1500, "height": 22, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": -12}, {"x": -210, "y": 626, "id": "sweep", "fill": {"kind": "gradient", "stops": [{"color": "#9138D2", "offset": 0, "opacity": 1}, {"color": "#661BA6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1500, "height": 485, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": -12}, {"x": -155, "y": 1120, "id": "sweep-stripe-bottom", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 1500, "height": 8, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": -12}, {"x": 183, "y": 466, "id": "backing-ring", "fill": null, "kind": "shape", "width": 715, "height": 715, "stroke": {"color": "#FFD53D", "width": 2}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 201, "y": 483, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#9138D2", "offset": 0, "opacity": 1}, {"color": "#661BA6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 679, "height": 679, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 218, "y": 524, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 638, "height": 635, "source": {"kind": "artwork", "artworkId": "gulab-jamun-bowl"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 64, "y": 80, "id": "headline-1", "kind": "text", "role": "headline", "text": "गुलाब", "color": "#FFFFFF", "width": 952, "fontId": "baloo-devanagari", "height": 202, "shadow": {"blur": 0.02, "color": "#24084F", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 149, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 242, "id": "headline-2", "kind": "text", "role": "headline", "text": "जामुन", "color": "#FFD53D", "width": 952, "fontId": "baloo-devanagari", "height": 202, "shadow": {"blur": 0.02, "color": "#24084F", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 149, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 58, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "आज ही बने, ताज़ा", "color": "#FFD53D", "width": 952, "fontId": "noto-sans-devanagari", "height": 62, "shadow": null, "opacity": 1, "fontSize": 41, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "durationSec": 3, "backgroundColor": "#3D0D6E"}, {"id": "scene-2", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "solid", "color": "#FFFBF2"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 70, "y": 675, "id": "ripple-1", "fill": null, "kind": "shape", "width": 1460, "height": 1460, "stroke": {"color": "#D9145A", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": -90, "y": 515, "id": "ripple-2", "fill": null, "kind": "shape", "width": 1780, "height": 1780, "stroke": {"color": "#D9145A", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": -250, "y": 355, "id": "ripple-3", "fill": null, "kind": "shape", "width": 2100, "height": 2100, "stroke": {"color": "#D9145A", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": -410, "y": 195, "id": "ripple-4", "fill": null, "kind": "shape", "width": 2420, "height": 2420, "stroke": {"color": "#D9145A", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 154, "y": 759, "id": "corner-ring", "fill": null, "kind": "shape", "width": 1292, "height": 1292, "stroke": {"color": "#D9145A", "width": 4}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 180, "y": 785, "id": "corner", "fill": {"kind": "gradient", "stops": [{"color": "#9138D2", "offset": 0, "opacity": 1}, {"color": "#661BA6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1240, "height": 1240, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 88, "y": 797, "id": "sparkles", "fill": {"kind": "solid", "color": "#D9145A"}, "kind": "shape", "width": 124, "height": 124, "stroke": null, "opacity": 1, "geometry": {"data": "M36 28Q41 59 72 64Q41 69 36 100Q31 69 0 64Q31 59 36 28ZM80 0Q83 17 100 20Q83 23 80 40Q77 23 60 20Q77 17 80 0Z", "kind": "path", "width": 100, "height": 100}, "isLocked": true, "rotation": 0}, {"x": 439, "y": 688, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 537, "height": 534, "source": {"kind": "artwork", "artworkId": "gulab-jamun-bowl"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 64, "y": 50, "id": "offer", "kind": "text", "role": "price", "text": "₹320", "color": "#5B1690", "width": 952, "fontId": "anton", "height": 501, "shadow": null, "opacity": 1, "fontSize": 455, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 507, "id": "offer-suffix", "kind": "text", "role": "note", "text": "प्रति किलो", "color": "#24084F", "width": 952, "fontId": "noto-sans-devanagari", "height": 165, "shadow": null, "opacity": 1, "fontSize": 110, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "durationSec": 3, "backgroundColor": "#3D0D6E"}, {"id": "scene-3", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#3D0D6E", "offset": 0, "opacity": 1}, {"color": "#5B1690", "offset": 0.5, "opacity": 1}, {"color": "#24084F", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "dots-and-circles-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 40, "y": 54, "id": "backing-ring", "fill": null, "kind": "shape", "width": 1000, "height": 1000, "stroke": {"color": "#FFD53D", "width": 2}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 65, "y": 79, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#9138D2", "offset": 0, "opacity": 1}, {"color": "#661BA6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 950, "height": 950, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 577, "id": "panel-rim", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 1080, "height": 763, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 180 1080 0V763H0Z", "kind": "path", "width": 1080, "height": 762.56}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 587, "id": "panel", "fill": {"kind": "solid", "color": "#24084F"}, "kind": "shape", "width": 1080, "height": 763, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 180 1080 0V763H0Z", "kind": "path", "width": 1080, "height": 762.56}, "isLocked": true, "rotation": 0}, {"x": 198, "y": 40, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 677, "height": 673, "source": {"kind": "artwork", "artworkId": "gulab-jamun-bowl"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 420, "y": 1071, "id": "rule", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 240, "height": 18, "stroke": null, "opacity": 1, "geometry": {"data": "M0 8H100V10H0ZM120 0l9 9-9 9-9-9ZM140 8H240V10H140Z", "kind": "path", "width": 240, "height": 18}, "isLocked": true, "rotation": 0}, {"x": 70, "y": 692, "id": "body", "kind": "text", "role": "body", "text": "नरम, गरम\nऔर रसीले", "color": "#FFD53D", "width": 940, "fontId": "baloo-devanagari", "height": 392, "shadow": null, "opacity": 1, "fontSize": 145, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}], "durationSec": 4, "backgroundColor": "#3D0D6E"}, {"id": "scene-4", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#3D0D6E", "offset": 0, "opacity": 1}, {"color": "#5B1690", "offset": 0.5, "opacity": 1}, {"color": "#24084F", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "dots-and-circles-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": -84, "y": -72, "id": "backing-rear", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 1248, "height": 1248, "stroke": null, "opacity": 1, "geometry": {"data": "M693.9 3.9L749.0 76.5L830.1 35.0L867.7 118.0L956.0 95.6L974.2 184.9L1065.2 182.8L1063.1 273.8L1152.4 292.0L1130.0 380.3L1213.0 417.9L1171.5 499.0L1244.1 554.1L1185.6 624.0L1244.1 693.9L1171.5 749.0L1213.0 830.1L1130.0 867.7L1152.4 956.0L1063.1 974.2L1065.2 1065.2L974.2 1063.1L956.0 1152.4L867.7 1130.0L830.1 1213.0L749.0 1171.5L693.9 1244.1L624.0 1185.6L554.1 1244.1L499.0 1171.5L417.9 1213.0L380.3 1130.0L292.0 1152.4L273.8 1063.1L182.8 1065.2L184.9 974.2L95.6 956.0L118.0 867.7L35.0 830.1L76.5 749.0L3.9 693.9L62.4 624.0L3.9 554.1L76.5 499.0L35.0 417.9L118.0 380.3L95.6 292.0L184.9 273.8L182.8 182.8L273.8 184.9L292.0 95.6L380.3 118.0L417.9 35.0L499.0 76.5L554.1 3.9L624.0 62.4Z", "kind": "path", "width": 1248, "height": 1248}, "isLocked": true, "rotation": 0}, {"x": -84, "y": -72, "id": "backing-front", "fill": {"kind": "solid", "color": "#661BA6"}, "kind": "shape", "width": 1248, "height": 1248, "stroke": {"color": "#FFD53D", "width": 3}, "opacity": 1, "geometry": {"data": "M624.0 0.0L686.9 65.9L762.9 15.6L809.5 93.9L894.7 61.8L922.8 148.5L1013.1 136.1L1021.1 226.9L1111.9 234.9L1099.5 325.2L1186.2 353.3L1154.1 438.5L1232.4 485.1L1182.1 561.1L1248.0 624.0L1182.1 686.9L1232.4 762.9L1154.1 809.5L1186.2 894.7L1099.5 922.8L1111.9 1013.1L1021.1 1021.1L1013.1 1111.9L922.8 1099.5L894.7 1186.2L809.5 1154.1L762.9 1232.4L686.9 1182.1L624.0 1248.0L561.1 1182.1L485.1 1232.4L438.5 1154.1L353.3 1186.2L325.2 1099.5L234.9 1111.9L226.9 1021.1L136.1 1013.1L148.5 922.8L61.8 894.7L93.9 809.5L15.6 762.9L65.9 686.9L0.0 624.0L65.9 561.1L15.6 485.1L93.9 438.5L61.8 353.3L148.5 325.2L136.1 234.9L226.9 226.9L234.9 136.1L325.2 148.5L353.3 61.8L438.5 93.9L485.1 15.6L561.1 65.9Z", "kind": "path", "width": 1248, "height": 1248}, "isLocked": true, "rotation": 0}, {"x": 16, "y": 28, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#9138D2", "offset": 0, "opacity": 1}, {"color": "#661BA6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1049, "height": 1049, "stroke": {"color": "#FFD53D", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 22, "y": 35, "id": "backing-rays", "fill": {"kind": "solid", "color": "#FFFFFF"}, "kind": "shape", "width": 1036, "height": 1036, "stroke": null, "opacity": 0.14, "geometry": {"data": "M517.9 517.9L459.9 3.3L575.9 3.3L517.9 517.9L689.0 29.1L793.5 79.4L517.9 517.9L884.1 151.7L956.5 242.4L517.9 517.9L1006.8 346.9L1032.6 459.9L517.9 517.9L1032.6 575.9L1006.8 689.0L517.9 517.9L956.5 793.5L884.1 884.1L517.9 517.9L793.5 956.5L689.0 1006.8L517.9 517.9L575.9 1032.6L459.9 1032.6L517.9 517.9L346.9 1006.8L242.4 956.5L517.9 517.9L151.7 884.1L79.4 793.5L517.9 517.9L29.1 689.0L3.3 575.9L517.9 517.9L3.3 459.9L29.1 346.9L517.9 517.9L79.4 242.4L151.7 151.7L517.9 517.9L242.4 79.4L346.9 29.1Z", "kind": "path", "width": 1035.84, "height": 1035.84}, "isLocked": true, "rotation": 0}, {"x": 60, "y": 72, "id": "disc", "fill": {"kind": "solid", "color": "#FFFBF2"}, "kind": "shape", "width": 960, "height": 960, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 76, "y": 88, "id": "disc-outline", "fill": null, "kind": "shape", "width": 928, "height": 928, "stroke": {"color": "#FFD53D", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1130, "id": "floor", "fill": {"kind": "gradient", "stops": [{"color": "#4F1488", "offset": 0, "opacity": 1}, {"color": "#2B0A58", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 220, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1130, "id": "floor-edge", "fill": {"kind": "solid", "color": "#FFD53D"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.7, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 316, "y": 779, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 444, "height": 441, "source": {"kind": "artwork", "artworkId": "gulab-jamun-bowl"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 305, "y": 624, "id": "callToAction-pill", "fill": {"kind": "solid", "color": "#D9145A"}, "kind": "shape", "width": 471, "height": 114, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 56.7}, "isLocked": false, "rotation": 0}, {"x": 166, "y": 264, "id": "headline-1", "kind": "text", "role": "headline", "text": "मौका", "color": "#24084F", "width": 749, "fontId": "baloo-devanagari", "height": 187, "shadow": null, "opacity": 1, "fontSize": 138, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 166, "y": 408, "id": "headline-2", "kind": "text", "role": "headline", "text": "न चूकें!", "color": "#D9145A", "width": 749, "fontId": "baloo-devanagari", "height": 187, "shadow": null, "opacity": 1, "fontSize": 138, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 320, "y": 639, "id": "callToAction", "kind": "text", "role": "callToAction", "text": "आज ही संपर्क करें", "color": "#FFFBF2", "width": 441, "fontId": "baloo-devanagari", "height": 84, "shadow": null, "opacity": 1, "fontSize": 54, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}], "durationSec": 4, "backgroundColor": "#3D0D6E"}], "palette": ["#FFFFFF", "#FFD53D", "#24084F"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#24084F", "nameFontId": "poppins-bold", "accentColor": "#D9145A", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}}', 'bazaar-bounce', 'draft', '2020-01-01 10:00:00+00', NULL, 11),
	('f3db103d-237c-43d0-8031-58a7ba0736a9', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.223+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', NULL, 'blank', 'video', 'Weekend offer', '{"video": {"music": {"trackId": "morning-chai", "startSec": 2}, "transition": "fade"}, "aspect": "4:5", "scenes": [{"id": "e84bc251-0a48-43bc-beb0-357c361a36b6", "layers": [{"x": 0, "y": 0, "id": "1feb0a8a-d749-4150-9923-afce76e868d7", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "photo", "width": 500, "height": 200, "source": {"kind": "media", "mediaId": "4646fc9c-fc3d-4153-9c2b-a635df64c385"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 0, "id": "a3373ba1-8d26-480f-a9d6-fa8d01f37f06", "kind": "text", "role": "headline", "text": "Flat 30% Off", "color": "#231A20", "width": 500, "fontId": "anton", "height": 200, "shadow": null, "opacity": 1, "fontSize": 96, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 380, "y": 700, "id": "upi", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "upi", "opacity": 1, "isLocked": false, "rotation": 0}], "durationSec": 5, "backgroundColor": "#FFFDF4"}], "palette": ["#2A0518", "#8E0F35", "#FFCF5C"], "version": 1, "language": "en", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF4DC", "nameFontId": "poppins-bold", "accentColor": "#FFCF5C", "bottomInset": 0, "accentTextColor": "#2A0518", "backgroundColor": "#2A0518", "headerTextColor": "#2A0518"}}', 'morning-chai', 'ready', '2020-01-01 10:00:00+00', NULL, 18),
	('413ce2ba-9975-473d-bf6d-6f2ded1f5380', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:11.075+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', NULL, 'ai', 'poster', 'Weekend offer', '{"aspect": "4:5", "origin": {"aiResult": {"jobId": "34246111-7822-4d2b-a2ec-08906e8e04e2", "resultIndex": 1}}, "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#8E0F35", "offset": 0, "opacity": 1}, {"color": "#660B26", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "kolam-lattice-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 156, "y": 100, "id": "backing-rear", "fill": {"kind": "solid", "color": "#FFD866"}, "kind": "shape", "width": 769, "height": 769, "stroke": null, "opacity": 1, "geometry": {"data": "M434.8 65.5C441.4 23.7 480.7 36.2 503.0 18.8C510.9 46.0 550.0 59.0 530.8 96.7L530.8 96.7C550.0 59.0 583.6 83.0 610.2 73.4C609.3 101.7 642.4 126.1 612.6 156.0L612.6 156.0C642.4 126.1 666.9 159.3 695.2 158.4C685.6 185.0 709.6 218.6 671.9 237.7L671.9 237.7C709.6 218.6 722.6 257.7 749.8 265.5C732.4 287.9 744.9 327.2 703.1 333.8L703.1 333.8C744.9 327.2 745.2 368.4 768.6 384.3C745.2 400.2 744.9 441.4 703.1 434.8L703.1 434.8C744.9 441.4 732.4 480.7 749.8 503.0C722.6 510.9 709.6 550.0 671.9 530.8L671.9 530.8C709.6 550.0 685.6 583.6 695.2 610.2C666.9 609.3 642.4 642.4 612.6 612.6L612.6 612.6C642.4 642.4 609.3 666.9 610.2 695.2C583.6 685.6 550.0 709.6 530.8 671.9L530.8 671.9C550.0 709.6 510.9 722.6 503.0 749.8C480.7 732.4 441.4 744.9 434.8 703.1L434.8 703.1C441.4 744.9 400.2 745.2 384.3 768.6C368.4 745.2 327.2 744.9 333.8 703.1L333.8 703.1C327.2 744.9 287.9 732.4 265.5 749.8C257.7 722.6 218.6 709.6 237.7 671.9L237.7 671.9C218.6 709.6 185.0 685.6 158.4 695.2C159.3 666.9 126.1 642.4 156.0 612.6L156.0 612.6C126.1 642.4 101.7 609.3 73.4 610.2C83.0 583.6 59.0 550.0 96.7 530.8L96.7 530.8C59.0 550.0 46.0 510.9 18.8 503.0C36.2 480.7 23.7 441.4 65.5 434.8L65.5 434.8C23.7 441.4 23.4 400.2 0.0 384.3C23.4 368.4 23.7 327.2 65.5 333.8L65.5 333.8C23.7 327.2 36.2 287.9 18.8 265.5C46.0 257.7 59.0 218.6 96.7 237.7L96.7 237.7C59.0 218.6 83.0 185.0 73.4 158.4C101.7 159.3 126.1 126.1 156.0 156.0L156.0 156.0C126.1 126.1 159.3 101.7 158.4 73.4C185.0 83.0 218.6 59.0 237.7 96.7L237.7 96.7C218.6 59.0 257.7 46.0 265.5 18.8C287.9 36.2 327.2 23.7 333.8 65.5L333.8 65.5C327.2 23.7 368.4 23.4 384.3 0.0C400.2 23.4 441.4 23.7 434.8 65.5Z", "kind": "path", "width": 768.5849220291226, "height": 768.5849220291226}, "isLocked": true, "rotation": 0}, {"x": 156, "y": 100, "id": "backing-front", "fill": {"kind": "solid", "color": "#8E0F35"}, "kind": "shape", "width": 769, "height": 769, "stroke": {"color": "#FFD866", "width": 3}, "opacity": 1, "geometry": {"data": "M384.3 61.5C384.3 19.2 425.1 25.4 444.4 4.7C456.4 30.3 497.1 37.1 484.0 77.3L484.0 77.3C497.1 37.1 534.0 55.5 558.8 41.9C562.3 70.0 598.9 88.9 574.0 123.1L574.0 123.1C598.9 88.9 628.2 117.9 656.0 112.6C650.7 140.3 679.6 169.7 645.4 194.6L645.4 194.6C679.6 169.7 698.6 206.3 726.7 209.8C713.1 234.6 731.5 271.5 691.3 284.5L691.3 284.5C731.5 271.5 738.3 312.2 763.9 324.2C743.2 343.5 749.4 384.3 707.1 384.3L707.1 384.3C749.4 384.3 743.2 425.1 763.9 444.4C738.3 456.4 731.5 497.1 691.3 484.0L691.3 484.0C731.5 497.1 713.1 534.0 726.7 558.8C698.6 562.3 679.6 598.9 645.4 574.0L645.4 574.0C679.6 598.9 650.7 628.2 656.0 656.0C628.2 650.7 598.9 679.6 574.0 645.4L574.0 645.4C598.9 679.6 562.3 698.6 558.8 726.7C534.0 713.1 497.1 731.5 484.0 691.3L484.0 691.3C497.1 731.5 456.4 738.3 444.4 763.9C425.1 743.2 384.3 749.4 384.3 707.1L384.3 707.1C384.3 749.4 343.5 743.2 324.2 763.9C312.2 738.3 271.5 731.5 284.5 691.3L284.5 691.3C271.5 731.5 234.6 713.1 209.8 726.7C206.3 698.6 169.7 679.6 194.6 645.4L194.6 645.4C169.7 679.6 140.3 650.7 112.6 656.0C117.9 628.2 88.9 598.9 123.1 574.0L123.1 574.0C88.9 598.9 70.0 562.3 41.9 558.8C55.5 534.0 37.1 497.1 77.3 484.0L77.3 484.0C37.1 497.1 30.3 456.4 4.7 444.4C25.4 425.1 19.2 384.3 61.5 384.3L61.5 384.3C19.2 384.3 25.4 343.5 4.7 324.2C30.3 312.2 37.1 271.5 77.3 284.5L77.3 284.5C37.1 271.5 55.5 234.6 41.9 209.8C70.0 206.3 88.9 169.7 123.1 194.6L123.1 194.6C88.9 169.7 117.9 140.3 112.6 112.6C140.3 117.9 169.7 88.9 194.6 123.1L194.6 123.1C169.7 88.9 206.3 70.0 209.8 41.9C234.6 55.5 271.5 37.1 284.5 77.3L284.5 77.3C271.5 37.1 312.2 30.3 324.2 4.7C343.5 25.4 384.3 19.2 384.3 61.5Z", "kind": "path", "width": 768.5849220291226, "height": 768.5849220291226}, "isLocked": true, "rotation": 0}, {"x": 229, "y": 173, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#A53F5D", "offset": 0, "opacity": 1}, {"color": "#8E0F35", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 623, "height": 623, "stroke": {"color": "#FFD866", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 246, "y": 190, "id": "backing-beads", "fill": null, "kind": "shape", "width": 588, "height": 588, "stroke": {"color": "#FFD866", "width": 8.399535219318269}, "opacity": 1, "geometry": {"data": "M294.0 0.0h.1M324.7 1.6h.1M355.1 6.4h.1M384.8 14.4h.1M413.6 25.4h.1M441.0 39.4h.1M466.8 56.1h.1M490.7 75.5h.1M512.5 97.3h.1M531.8 121.2h.1M548.6 147.0h.1M562.6 174.4h.1M573.6 203.1h.1M581.5 232.9h.1M586.4 263.3h.1M588.0 294.0h.1M586.4 324.7h.1M581.5 355.1h.1M573.6 384.8h.1M562.6 413.6h.1M548.6 441.0h.1M531.8 466.8h.1M512.5 490.7h.1M490.7 512.5h.1M466.8 531.8h.1M441.0 548.6h.1M413.6 562.6h.1M384.8 573.6h.1M355.1 581.5h.1M324.7 586.4h.1M294.0 588.0h.1M263.3 586.4h.1M232.9 581.5h.1M203.1 573.6h.1M174.4 562.6h.1M147.0 548.6h.1M121.2 531.8h.1M97.3 512.5h.1M75.5 490.7h.1M56.1 466.8h.1M39.4 441.0h.1M25.4 413.6h.1M14.4 384.8h.1M6.4 355.1h.1M1.6 324.7h.1M0.0 294.0h.1M1.6 263.3h.1M6.4 232.9h.1M14.4 203.1h.1M25.4 174.4h.1M39.4 147.0h.1M56.1 121.2h.1M75.5 97.3h.1M97.3 75.5h.1M121.2 56.1h.1M147.0 39.4h.1M174.4 25.4h.1M203.1 14.4h.1M232.9 6.4h.1M263.3 1.6h.1Z", "kind": "path", "width": 587.9674653522789, "height": 587.9674653522789}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 560, "id": "panel-rim", "fill": {"kind": "solid", "color": "#FFD866"}, "kind": "shape", "width": 1080, "height": 790, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V790H0Z", "kind": "path", "width": 1080, "height": 790}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 574, "id": "panel", "fill": {"kind": "solid", "color": "#FFFBF2"}, "kind": "shape", "width": 1080, "height": 776, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V776H0Z", "kind": "path", "width": 1080, "height": 776}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "header", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 1080, "height": 740, "source": {"kind": "artwork", "artworkId": "marigold-toran"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 124, "y": 607, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#360614"}, "kind": "shape", "width": 833, "height": 155, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 132, "y": 653, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#865A35", "offset": 0, "opacity": 1}, {"color": "#FFD866", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#FFD866", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#865A35", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 817, "height": 93, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V23A408.5 69 0 0 0 817 23V0Z", "kind": "path", "width": 817, "height": 92.44500000000001}, "isLocked": true, "rotation": 0}, {"x": 132, "y": 584, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#8E0F35", "offset": 0, "opacity": 1}, {"color": "#A53F5D", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 817, "height": 139, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 133, "y": 119, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 776, "height": 589, "source": {"kind": "artwork", "artworkId": "mithai-gift-box"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 753, "y": 355, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#360614"}, "kind": "shape", "width": 290, "height": 290, "stroke": null, "opacity": 0.35, "geometry": {"data": "M290.0 145.0L277.3 162.4L285.1 182.5L268.2 196.0L270.6 217.5L250.8 226.2L247.5 247.5L226.2 250.8L217.5 270.6L196.0 268.2L182.5 285.1L162.4 277.3L145.0 290.0L127.6 277.3L107.5 285.1L94.0 268.2L72.5 270.6L63.8 250.8L42.5 247.5L39.2 226.2L19.4 217.5L21.8 196.0L4.9 182.5L12.7 162.4L0.0 145.0L12.7 127.6L4.9 107.5L21.8 94.0L19.4 72.5L39.2 63.8L42.5 42.5L63.8 39.2L72.5 19.4L94.0 21.8L107.5 4.9L127.6 12.7L145.0 0.0L162.4 12.7L182.5 4.9L196.0 21.8L217.5 19.4L226.2 39.2L247.5 42.5L250.8 63.8L270.6 72.5L268.2 94.0L285.1 107.5L277.3 127.6Z", "kind": "path", "width": 290, "height": 290}, "isLocked": true, "rotation": 8}, {"x": 754, "y": 347, "id": "seal", "fill": {"kind": "solid", "color": "#FFD866"}, "kind": "shape", "width": 290, "height": 290, "stroke": null, "opacity": 1, "geometry": {"data": "M290.0 145.0L277.3 162.4L285.1 182.5L268.2 196.0L270.6 217.5L250.8 226.2L247.5 247.5L226.2 250.8L217.5 270.6L196.0 268.2L182.5 285.1L162.4 277.3L145.0 290.0L127.6 277.3L107.5 285.1L94.0 268.2L72.5 270.6L63.8 250.8L42.5 247.5L39.2 226.2L19.4 217.5L21.8 196.0L4.9 182.5L12.7 162.4L0.0 145.0L12.7 127.6L4.9 107.5L21.8 94.0L19.4 72.5L39.2 63.8L42.5 42.5L63.8 39.2L72.5 19.4L94.0 21.8L107.5 4.9L127.6 12.7L145.0 0.0L162.4 12.7L182.5 4.9L196.0 21.8L217.5 19.4L226.2 39.2L247.5 42.5L250.8 63.8L270.6 72.5L268.2 94.0L285.1 107.5L277.3 127.6Z", "kind": "path", "width": 290, "height": 290}, "isLocked": true, "rotation": 8}, {"x": 779, "y": 371, "id": "seal-ring", "fill": null, "kind": "shape", "width": 241, "height": 241, "stroke": {"color": "#360614", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 145}, "isLocked": true, "rotation": 8}, {"x": 80, "y": 771, "id": "headline-1", "kind": "text", "role": "headline", "text": "दिवाली", "color": "#8E0F35", "width": 920, "fontId": "rozha-one", "height": 208, "shadow": null, "opacity": 1, "fontSize": 154, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 80, "y": 888, "id": "headline-2", "kind": "text", "role": "headline", "text": "धमाका", "color": "#8E0F35", "width": 920, "fontId": "rozha-one", "height": 208, "shadow": null, "opacity": 1, "fontSize": 154, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 796, "y": 413, "id": "offer", "kind": "text", "role": "discount", "text": "20%", "color": "#360614", "width": 215, "fontId": "fraunces-extrabold", "height": 97, "shadow": null, "opacity": 1, "fontSize": 92, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 80, "y": 1050, "id": "subheadline", "kind": "text", "role": "subheadline", "text": "काजू कतली पर", "color": "#8E0F35", "width": 920, "fontId": "rozha-one", "height": 71, "shadow": null, "opacity": 1, "fontSize": 52, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 785, "y": 513, "id": "offer-suffix", "kind": "text", "role": "note", "text": "की छूट", "color": "#360614", "width": 215, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}], "backgroundColor": "#8E0F35"}], "palette": ["#FFFFFF", "#FFD866", "#360614"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#360614", "nameFontId": "playfair-bold", "accentColor": "#8E0F35", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}}', NULL, 'draft', '2020-01-01 10:00:00+00', NULL, 19),
	('329ef8c6-bb2c-4658-8dce-95b0f564ef44', '5333a240-9aac-4607-94dd-90d8031a058f', '2027-01-11 07:07:13.402+00', NULL, 'ba2f07f0-4ca4-8f51-8e28-984d97969dad', 'template', 'video', 'Weekend offer', '{"video": {"music": {"trackId": "morning-chai", "startSec": 0}, "particles": "bokeh", "transition": "zoom"}, "aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FCEFE8", "offset": 0, "opacity": 1}, {"color": "#F5D9D2", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "contour-lines-dark"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 48, "y": 37, "id": "halo", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "ornament", "width": 985, "height": 985, "source": {"kind": "artwork", "artworkId": "laurel-blossom-ring"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 649, "id": "panel-rim", "fill": {"kind": "solid", "color": "#B9873E"}, "kind": "shape", "width": 1080, "height": 701, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V701H0Z", "kind": "path", "width": 1080, "height": 701}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 663, "id": "panel", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 1080, "height": 687, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0Q540 300 1080 0V687H0Z", "kind": "path", "width": 1080, "height": 687}, "isLocked": true, "rotation": 0}, {"x": 82, "y": 682, "id": "platform-shadow", "fill": {"kind": "solid", "color": "#8E2F50"}, "kind": "shape", "width": 916, "height": 169, "stroke": null, "opacity": 0.25, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 90, "y": 734, "id": "platform-side", "fill": {"kind": "gradient", "stops": [{"color": "#9F5249", "offset": 0, "opacity": 1}, {"color": "#B9873E", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#B9873E", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#9F5249", "offset": 1, "opacity": 1}], "direction": "horizontal"}, "kind": "shape", "width": 900, "height": 102, "stroke": null, "opacity": 1, "geometry": {"data": "M0 0V25A450 77 0 0 0 900 25V0Z", "kind": "path", "width": 900, "height": 101.5}, "isLocked": true, "rotation": 0}, {"x": 90, "y": 657, "id": "platform-top", "fill": {"kind": "gradient", "stops": [{"color": "#E9A9A6", "offset": 0, "opacity": 1}, {"color": "#F8D5CE", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 900, "height": 153, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 127, "y": 112, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 863, "height": 691, "source": {"kind": "artwork", "artworkId": "chocolate-drip-cake"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 80, "y": 928, "id": "headline-1", "kind": "text", "role": "headline", "text": "चॉकलेट केक", "color": "#E9A9A6", "width": 920, "fontId": "rozha-one", "height": 249, "shadow": {"blur": 0.02, "color": "#4A1230", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 184, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 240, "y": 868, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "आज ही बना", "color": "#E9C48E", "width": 600, "fontId": "rozha-one", "height": 90, "shadow": null, "opacity": 1, "fontSize": 66, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}], "durationSec": 3, "backgroundColor": "#FCEFE8"}, {"id": "scene-2", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FCEFE8", "offset": 0, "opacity": 1}, {"color": "#F5D9D2", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "contour-lines-dark"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": -84, "y": -72, "id": "backing-rear", "fill": {"kind": "solid", "color": "#B9873E"}, "kind": "shape", "width": 1248, "height": 1248, "stroke": null, "opacity": 1, "geometry": {"data": "M693.9 3.9L749.0 76.5L830.1 35.0L867.7 118.0L956.0 95.6L974.2 184.9L1065.2 182.8L1063.1 273.8L1152.4 292.0L1130.0 380.3L1213.0 417.9L1171.5 499.0L1244.1 554.1L1185.6 624.0L1244.1 693.9L1171.5 749.0L1213.0 830.1L1130.0 867.7L1152.4 956.0L1063.1 974.2L1065.2 1065.2L974.2 1063.1L956.0 1152.4L867.7 1130.0L830.1 1213.0L749.0 1171.5L693.9 1244.1L624.0 1185.6L554.1 1244.1L499.0 1171.5L417.9 1213.0L380.3 1130.0L292.0 1152.4L273.8 1063.1L182.8 1065.2L184.9 974.2L95.6 956.0L118.0 867.7L35.0 830.1L76.5 749.0L3.9 693.9L62.4 624.0L3.9 554.1L76.5 499.0L35.0 417.9L118.0 380.3L95.6 292.0L184.9 273.8L182.8 182.8L273.8 184.9L292.0 95.6L380.3 118.0L417.9 35.0L499.0 76.5L554.1 3.9L624.0 62.4Z", "kind": "path", "width": 1248, "height": 1248}, "isLocked": true, "rotation": 0}, {"x": -84, "y": -72, "id": "backing-front", "fill": {"kind": "solid", "color": "#E9A9A6"}, "kind": "shape", "width": 1248, "height": 1248, "stroke": {"color": "#B9873E", "width": 3}, "opacity": 1, "geometry": {"data": "M624.0 0.0L686.9 65.9L762.9 15.6L809.5 93.9L894.7 61.8L922.8 148.5L1013.1 136.1L1021.1 226.9L1111.9 234.9L1099.5 325.2L1186.2 353.3L1154.1 438.5L1232.4 485.1L1182.1 561.1L1248.0 624.0L1182.1 686.9L1232.4 762.9L1154.1 809.5L1186.2 894.7L1099.5 922.8L1111.9 1013.1L1021.1 1021.1L1013.1 1111.9L922.8 1099.5L894.7 1186.2L809.5 1154.1L762.9 1232.4L686.9 1182.1L624.0 1248.0L561.1 1182.1L485.1 1232.4L438.5 1154.1L353.3 1186.2L325.2 1099.5L234.9 1111.9L226.9 1021.1L136.1 1013.1L148.5 922.8L61.8 894.7L93.9 809.5L15.6 762.9L65.9 686.9L0.0 624.0L65.9 561.1L15.6 485.1L93.9 438.5L61.8 353.3L148.5 325.2L136.1 234.9L226.9 226.9L234.9 136.1L325.2 148.5L353.3 61.8L438.5 93.9L485.1 15.6L561.1 65.9Z", "kind": "path", "width": 1248, "height": 1248}, "isLocked": true, "rotation": 0}, {"x": 16, "y": 28, "id": "backing-disc", "fill": {"kind": "gradient", "stops": [{"color": "#F8D5CE", "offset": 0, "opacity": 1}, {"color": "#E9A9A6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1049, "height": 1049, "stroke": {"color": "#B9873E", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 22, "y": 35, "id": "backing-rays", "fill": {"kind": "solid", "color": "#FFFFFF"}, "kind": "shape", "width": 1036, "height": 1036, "stroke": null, "opacity": 0.14, "geometry": {"data": "M517.9 517.9L459.9 3.3L575.9 3.3L517.9 517.9L689.0 29.1L793.5 79.4L517.9 517.9L884.1 151.7L956.5 242.4L517.9 517.9L1006.8 346.9L1032.6 459.9L517.9 517.9L1032.6 575.9L1006.8 689.0L517.9 517.9L956.5 793.5L884.1 884.1L517.9 517.9L793.5 956.5L689.0 1006.8L517.9 517.9L575.9 1032.6L459.9 1032.6L517.9 517.9L346.9 1006.8L242.4 956.5L517.9 517.9L151.7 884.1L79.4 793.5L517.9 517.9L29.1 689.0L3.3 575.9L517.9 517.9L3.3 459.9L29.1 346.9L517.9 517.9L79.4 242.4L151.7 151.7L517.9 517.9L242.4 79.4L346.9 29.1Z", "kind": "path", "width": 1035.84, "height": 1035.84}, "isLocked": true, "rotation": 0}, {"x": 60, "y": 72, "id": "disc", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 960, "height": 960, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 76, "y": 88, "id": "disc-outline", "fill": null, "kind": "shape", "width": 928, "height": 928, "stroke": {"color": "#B9873E", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1130, "id": "floor", "fill": {"kind": "gradient", "stops": [{"color": "#C97E88", "offset": 0, "opacity": 1}, {"color": "#973B59", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 220, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1130, "id": "floor-edge", "fill": {"kind": "solid", "color": "#B9873E"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.7, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 293, "y": 784, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 517, "height": 414, "source": {"kind": "artwork", "artworkId": "chocolate-drip-cake"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 166, "y": 301, "id": "offer", "kind": "text", "role": "price", "text": "₹450", "color": "#E9C48E", "width": 749, "fontId": "fraunces-extrabold", "height": 285, "shadow": {"blur": 0.02, "color": "#4A1230", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 271, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 166, "y": 550, "id": "offer-suffix", "kind": "text", "role": "note", "text": "में आधा किलो", "color": "#FFFBF2", "width": 749, "fontId": "noto-sans-devanagari", "height": 165, "shadow": null, "opacity": 1, "fontSize": 110, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}], "durationSec": 3, "backgroundColor": "#FCEFE8"}, {"id": "scene-3", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 70, "y": 675, "id": "ripple-1", "fill": null, "kind": "shape", "width": 1460, "height": 1460, "stroke": {"color": "#E9C48E", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": -90, "y": 515, "id": "ripple-2", "fill": null, "kind": "shape", "width": 1780, "height": 1780, "stroke": {"color": "#E9C48E", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": -250, "y": 355, "id": "ripple-3", "fill": null, "kind": "shape", "width": 2100, "height": 2100, "stroke": {"color": "#E9C48E", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": -410, "y": 195, "id": "ripple-4", "fill": null, "kind": "shape", "width": 2420, "height": 2420, "stroke": {"color": "#E9C48E", "width": 70}, "opacity": 0.06, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 154, "y": 759, "id": "corner-ring", "fill": null, "kind": "shape", "width": 1292, "height": 1292, "stroke": {"color": "#E9C48E", "width": 4}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 180, "y": 785, "id": "corner", "fill": {"kind": "gradient", "stops": [{"color": "#F8D5CE", "offset": 0, "opacity": 1}, {"color": "#E9A9A6", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1240, "height": 1240, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 88, "y": 797, "id": "sparkles", "fill": {"kind": "solid", "color": "#E9C48E"}, "kind": "shape", "width": 124, "height": 124, "stroke": null, "opacity": 1, "geometry": {"data": "M36 28Q41 59 72 64Q41 69 36 100Q31 69 0 64Q31 59 36 28ZM80 0Q83 17 100 20Q83 23 80 40Q77 23 60 20Q77 17 80 0Z", "kind": "path", "width": 100, "height": 100}, "isLocked": true, "rotation": 0}, {"x": 411, "y": 693, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 626, "height": 501, "source": {"kind": "artwork", "artworkId": "chocolate-drip-cake"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 64, "y": 518, "id": "rule", "fill": {"kind": "solid", "color": "#E9C48E"}, "kind": "shape", "width": 240, "height": 18, "stroke": null, "opacity": 1, "geometry": {"data": "M0 8H100V10H0ZM120 0l9 9-9 9-9-9ZM140 8H240V10H140Z", "kind": "path", "width": 240, "height": 18}, "isLocked": true, "rotation": 0}, {"x": 64, "y": 176, "id": "body", "kind": "text", "role": "body", "text": "नरम, लाजवाब और\nबिना अंडे का भी", "color": "#E9C48E", "width": 952, "fontId": "rozha-one", "height": 357, "shadow": null, "opacity": 1, "fontSize": 132, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "durationSec": 4, "backgroundColor": "#FCEFE8"}, {"id": "scene-4", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FCEFE8", "offset": 0, "opacity": 1}, {"color": "#F5D9D2", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "rays", "fill": {"kind": "solid", "color": "#FFFFFF"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 0.06, "geometry": {"data": "M540 973L2935.6 828.1L2935.6 1117.9ZM540 973L2900.7 1405.6L2831.3 1687.0ZM540 973L2728.6 1958.0L2593.9 2214.6ZM540 973L2429.2 2453.1L2237.1 2670.1ZM540 973L2020.1 2862.2L1781.6 3026.9ZM540 973L1525.0 3161.6L1254.0 3264.3ZM540 973L972.6 3333.7L684.9 3368.6ZM540 973L395.1 3368.6L107.4 3333.7ZM540 973L-174.0 3264.3L-445.0 3161.6ZM540 973L-701.6 3026.9L-940.1 2862.2ZM540 973L-1157.1 2670.1L-1349.2 2453.1ZM540 973L-1513.9 2214.6L-1648.6 1958.0ZM540 973L-1751.3 1687.0L-1820.7 1405.6ZM540 973L-1855.6 1117.9L-1855.6 828.1ZM540 973L-1820.7 540.4L-1751.3 259.0ZM540 973L-1648.6 -12.0L-1513.9 -268.6ZM540 973L-1349.2 -507.1L-1157.1 -724.1ZM540 973L-940.1 -916.2L-701.6 -1080.9ZM540 973L-445.0 -1215.6L-174.0 -1318.3ZM540 973L107.4 -1387.7L395.1 -1422.6ZM540 973L684.9 -1422.6L972.6 -1387.7ZM540 973L1254.0 -1318.3L1525.0 -1215.6ZM540 973L1781.6 -1080.9L2020.1 -916.2ZM540 973L2237.1 -724.1L2429.2 -507.1ZM540 973L2593.9 -268.6L2728.6 -12.0ZM540 973L2831.3 259.0L2900.7 540.4Z", "kind": "path", "width": 1080, "height": 1350}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "contour-lines-dark"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 1130, "id": "floor", "fill": {"kind": "gradient", "stops": [{"color": "#C97E88", "offset": 0, "opacity": 1}, {"color": "#973B59", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 220, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1130, "id": "floor-edge", "fill": {"kind": "solid", "color": "#B9873E"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.7, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": -158, "y": 121, "id": "band-shadow", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 1400, "height": 634, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": -6}, {"x": -160, "y": 100, "id": "band", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 1400, "height": 634, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": -6}, {"x": -195, "y": 75, "id": "band-stripe", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 1400, "height": 10, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": -6}, {"x": 168, "y": 911, "id": "sparkles", "fill": {"kind": "solid", "color": "#4A1230"}, "kind": "shape", "width": 124, "height": 124, "stroke": null, "opacity": 1, "geometry": {"data": "M36 28Q41 59 72 64Q41 69 36 100Q31 69 0 64Q31 59 36 28ZM80 0Q83 17 100 20Q83 23 80 40Q77 23 60 20Q77 17 80 0Z", "kind": "path", "width": 100, "height": 100}, "isLocked": true, "rotation": 0}, {"x": 439, "y": 738, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 576, "height": 462, "source": {"kind": "artwork", "artworkId": "chocolate-drip-cake"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 296, "y": 554, "id": "callToAction-pill", "fill": {"kind": "solid", "color": "#E9C48E"}, "kind": "shape", "width": 531, "height": 126, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 63}, "isLocked": false, "rotation": -6}, {"x": 73, "y": 130, "id": "headline-1", "kind": "text", "role": "headline", "text": "मौका", "color": "#FFFBF2", "width": 900, "fontId": "rozha-one", "height": 244, "shadow": {"blur": 0.02, "color": "#4A1230", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 180, "isLocked": false, "rotation": -6, "alignment": "center", "letterSpacing": 0}, {"x": 90, "y": 296, "id": "headline-2", "kind": "text", "role": "headline", "text": "न चूकें!", "color": "#E9C48E", "width": 900, "fontId": "rozha-one", "height": 244, "shadow": {"blur": 0.02, "color": "#4A1230", "offsetX": 0, "offsetY": 0.035, "opacity": 0.7}, "opacity": 1, "fontSize": 180, "isLocked": false, "rotation": -6, "alignment": "center", "letterSpacing": 0}, {"x": 314, "y": 572, "id": "callToAction", "kind": "text", "role": "callToAction", "text": "आज ही संपर्क करें", "color": "#4A1230", "width": 495, "fontId": "baloo-devanagari", "height": 90, "shadow": null, "opacity": 1, "fontSize": 60, "isLocked": false, "rotation": -6, "alignment": "center", "letterSpacing": 0}], "durationSec": 4, "backgroundColor": "#FCEFE8"}], "palette": ["#4A1230", "#A81E52", "#774A12"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FCEFE8", "nameFontId": "playfair-bold", "accentColor": "#E9C48E", "bottomInset": 0, "accentTextColor": "#4A1230", "backgroundColor": "#4A1230", "headerTextColor": "#4A1230"}}', 'morning-chai', 'draft', '2020-01-01 10:00:00+00', NULL, 1),
	('6d1b050a-f30d-4d07-a70b-8c096e56a071', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.231+00', NULL, 'b965285b-8ae8-882c-8475-002aceff505a', 'template', 'poster', 'Weekend offer', '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#FFF6E3", "offset": 0, "opacity": 1}, {"color": "#FFE9C2", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "mandala-corner-bronze"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 46, "y": 46, "id": "outline", "fill": null, "kind": "shape", "width": 988, "height": 688, "stroke": {"color": "#FFC21E", "width": 3}, "opacity": 1, "geometry": {"data": "M54 0H934A54 54 0 0 1 988 54V634A54 54 0 0 1 934 688H54A54 54 0 0 1 0 634V54A54 54 0 0 1 54 0Z", "kind": "path", "width": 988, "height": 688}, "isLocked": true, "rotation": 0}, {"x": 60, "y": 60, "id": "photo", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "rounded", "role": "photo", "width": 960, "height": 660, "source": {"kind": "artwork", "artworkId": "photo-gulab-jamun"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 749, "y": 578, "id": "seal-shadow", "fill": {"kind": "solid", "color": "#7A150C"}, "kind": "shape", "width": 280, "height": 280, "stroke": null, "opacity": 0.35, "geometry": {"data": "M280.0 140.0L267.7 156.8L275.2 176.2L259.0 189.3L261.2 210.0L242.2 218.4L239.0 239.0L218.4 242.2L210.0 261.2L189.3 259.0L176.2 275.2L156.8 267.7L140.0 280.0L123.2 267.7L103.8 275.2L90.7 259.0L70.0 261.2L61.6 242.2L41.0 239.0L37.8 218.4L18.8 210.0L21.0 189.3L4.8 176.2L12.3 156.8L0.0 140.0L12.3 123.2L4.8 103.8L21.0 90.7L18.8 70.0L37.8 61.6L41.0 41.0L61.6 37.8L70.0 18.8L90.7 21.0L103.8 4.8L123.2 12.3L140.0 0.0L156.8 12.3L176.2 4.8L189.3 21.0L210.0 18.8L218.4 37.8L239.0 41.0L242.2 61.6L261.2 70.0L259.0 90.7L275.2 103.8L267.7 123.2Z", "kind": "path", "width": 280, "height": 280}, "isLocked": true, "rotation": 8}, {"x": 750, "y": 570, "id": "seal", "fill": {"kind": "solid", "color": "#FFC21E"}, "kind": "shape", "width": 280, "height": 280, "stroke": null, "opacity": 1, "geometry": {"data": "M280.0 140.0L267.7 156.8L275.2 176.2L259.0 189.3L261.2 210.0L242.2 218.4L239.0 239.0L218.4 242.2L210.0 261.2L189.3 259.0L176.2 275.2L156.8 267.7L140.0 280.0L123.2 267.7L103.8 275.2L90.7 259.0L70.0 261.2L61.6 242.2L41.0 239.0L37.8 218.4L18.8 210.0L21.0 189.3L4.8 176.2L12.3 156.8L0.0 140.0L12.3 123.2L4.8 103.8L21.0 90.7L18.8 70.0L37.8 61.6L41.0 41.0L61.6 37.8L70.0 18.8L90.7 21.0L103.8 4.8L123.2 12.3L140.0 0.0L156.8 12.3L176.2 4.8L189.3 21.0L210.0 18.8L218.4 37.8L239.0 41.0L242.2 61.6L261.2 70.0L259.0 90.7L275.2 103.8L267.7 123.2Z", "kind": "path", "width": 280, "height": 280}, "isLocked": true, "rotation": 8}, {"x": 774, "y": 594, "id": "seal-ring", "fill": null, "kind": "shape", "width": 233, "height": 233, "stroke": {"color": "#4A0A08", "width": 2}, "opacity": 0.45, "geometry": {"kind": "rectangle", "cornerRadius": 140}, "isLocked": true, "rotation": 8}, {"x": 64, "y": 791, "id": "headline-1", "kind": "text", "role": "headline", "text": "गुलाब", "color": "#7A150C", "width": 670, "fontId": "baloo-devanagari", "height": 144, "shadow": null, "opacity": 1, "fontSize": 106, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 906, "id": "headline-2", "kind": "text", "role": "headline", "text": "जामुन", "color": "#1D6230", "width": 670, "fontId": "baloo-devanagari", "height": 144, "shadow": null, "opacity": 1, "fontSize": 106, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 790, "y": 632, "id": "offer", "kind": "text", "role": "price", "text": "₹320", "color": "#4A0A08", "width": 208, "fontId": "poppins-bold", "height": 106, "shadow": null, "opacity": 1, "fontSize": 81, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 64, "y": 1069, "id": "body", "kind": "text", "role": "body", "text": "नरम, गरम और रसीले", "color": "#3A1A10", "width": 670, "fontId": "anek-devanagari", "height": 54, "shadow": null, "opacity": 1, "fontSize": 36, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 780, "y": 733, "id": "offer-suffix", "kind": "text", "role": "note", "text": "प्रति किलो", "color": "#4A0A08", "width": 208, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 8, "alignment": "center", "letterSpacing": 0}, {"x": 64, "y": 765, "id": "eyebrow", "kind": "text", "role": "eyebrow", "text": "आज ही बने, ताज़ा", "color": "#983808", "width": 670, "fontId": "noto-sans-devanagari", "height": 48, "shadow": null, "opacity": 1, "fontSize": 32, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "backgroundColor": "#FFF6E3"}], "palette": ["#7A150C", "#1D6230", "#983808", "#3A1A10", "#FFC21E"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF3DC", "nameFontId": "fraunces-extrabold", "accentColor": "#FFC21E", "bottomInset": 0, "accentTextColor": "#4A0A08", "backgroundColor": "#4A0A08", "headerTextColor": "#3A1A10"}}', NULL, 'draft', '2020-01-01 10:00:00+00', NULL, 5),
	('d4c7531d-6a72-4e3b-8833-f316e312fb65', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.181+00', 'd4d7652a-2345-4a6a-95e4-d9b816586a83', NULL, 'blank', 'video', 'Weekend offer', '{"video": {"music": {"trackId": "morning-chai", "startSec": 2}, "transition": "fade"}, "aspect": "4:5", "scenes": [{"id": "94bf6d33-1fcd-424f-915e-2c91978b6029", "layers": [{"x": 0, "y": 0, "id": "9ea6e0ba-1fcf-44cb-8e19-1b6089977aa7", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "photo", "width": 500, "height": 200, "source": {"kind": "media", "mediaId": "4d9703c5-079b-419c-ad53-ac7f63236d21"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 0, "id": "79cfd2c2-4ff6-4937-94ad-2f787f213b47", "kind": "text", "role": "headline", "text": "Flat 30% Off", "color": "#231A20", "width": 500, "fontId": "anton", "height": 200, "shadow": null, "opacity": 1, "fontSize": 96, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 380, "y": 700, "id": "upi", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "upi", "opacity": 1, "isLocked": false, "rotation": 0}], "durationSec": 5, "backgroundColor": "#FFFDF4"}], "palette": ["#2A0518", "#8E0F35", "#FFCF5C"], "version": 1, "language": "en", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF4DC", "nameFontId": "poppins-bold", "accentColor": "#FFCF5C", "bottomInset": 0, "accentTextColor": "#2A0518", "backgroundColor": "#2A0518", "headerTextColor": "#2A0518"}}', 'morning-chai', 'rendering', '2020-01-01 10:00:00+00', NULL, 6);


INSERT INTO public.exports (id, user_id, created_at, design_id, format, quality, status, progress, error, media_id, thumbnail_media_id, width, height, byte_length, duration_sec, is_current, render_input, idempotency_key, started_at, deleted_at, change_sequence, brand_kit_id, caption, credits_charged) VALUES
	('0b70d371-ed3a-4934-8ff1-947479f46fa1', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.881+00', '0787ba89-8827-448c-88a7-f325e88e1fd0', 'png', 'standard', 'ready', 1, NULL, 'f5a0c7d2-02c7-4c2f-9109-9c66c44f6996', '8d523b84-4bc3-4f26-9db1-0fba51c52459', 8, 8, 96, NULL, true, NULL, NULL, NULL, NULL, 4, 'ff30c0fd-462a-417f-961f-061e5fb0b936', 'खास ऑफ़र 🎉', 0),
	('72110325-fa09-46f6-af20-ef7450219287', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.978+00', '0787ba89-8827-448c-88a7-f325e88e1fd0', 'png', 'standard', 'ready', 1, NULL, NULL, NULL, 8, 8, 96, NULL, true, NULL, NULL, NULL, '2027-01-11 07:06:43.098+00', 6, NULL, '', 0),
	('236c5499-7664-442a-8481-291a08154035', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.513+00', 'f3db103d-237c-43d0-8031-58a7ba0736a9', 'mp4', 'hd', 'failed', 0, 'render_failed', NULL, NULL, 1080, 1350, NULL, 5, true, NULL, 'failed', '2027-01-11 07:06:53.317+00', NULL, 15, 'ff30c0fd-462a-417f-961f-061e5fb0b936', 'Flat 30% Off

शर्मा मिष्ठान
📞 +91 90000 00001
📍 सदर बाज़ार, जयपुर
✉️ sharma@example.com
🌐 sharma.example', 2),
	('c4194c6a-fb74-40c1-96ad-8f6a6cc01908', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:55.688+00', 'f3db103d-237c-43d0-8031-58a7ba0736a9', 'mp4', 'hd', 'ready', 1, NULL, '71ecfadf-69e3-488e-8f46-1a68443c4749', 'a0618137-fc59-4a69-9af0-80466aa4815e', 1080, 1350, 163426, 5, true, NULL, 'ready', '2027-01-11 07:07:01.307+00', NULL, 18, 'ff30c0fd-462a-417f-961f-061e5fb0b936', 'Flat 30% Off

शर्मा मिष्ठान
📞 +91 90000 00001
📍 सदर बाज़ार, जयपुर
✉️ sharma@example.com
🌐 sharma.example', 2),
	('1b1a51bb-3e3c-4497-b62d-e78c079fd068', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.312+00', '6d1b050a-f30d-4d07-a70b-8c096e56a071', 'png', 'standard', 'ready', 1, NULL, NULL, NULL, 8, 8, 96, NULL, true, NULL, NULL, NULL, '2027-01-11 07:07:14.352+00', 5, NULL, '', 0),
	('043cc396-154c-47a2-8550-7b280d524878', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.398+00', 'd4c7531d-6a72-4e3b-8833-f316e312fb65', 'mp4', 'standard', 'queued', 0, NULL, NULL, NULL, 720, 900, NULL, 5, true, '{"brand": {"name": "शर्मा मिष्ठान", "email": "sharma@example.com", "phone": "+919000000001", "upiId": "sharma@okbank", "address": "सदर बाज़ार, जयपुर", "tagline": "शुद्ध देसी घी 🪔", "website": "https://sharma.example", "logoPath": "/media/84b283f2-4c3c-483b-9922-7b18a01a6b2a", "primaryColor": "#8E0F35"}, "document": {"video": {"music": {"trackId": "morning-chai", "startSec": 2}, "transition": "fade"}, "aspect": "4:5", "scenes": [{"id": "94bf6d33-1fcd-424f-915e-2c91978b6029", "layers": [{"x": 0, "y": 0, "id": "9ea6e0ba-1fcf-44cb-8e19-1b6089977aa7", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "photo", "width": 500, "height": 200, "source": {"kind": "media", "mediaId": "4d9703c5-079b-419c-ad53-ac7f63236d21"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 0, "id": "79cfd2c2-4ff6-4937-94ad-2f787f213b47", "kind": "text", "role": "headline", "text": "Flat 30% Off", "color": "#231A20", "width": 500, "fontId": "anton", "height": 200, "shadow": null, "opacity": 1, "fontSize": 96, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}, {"x": 380, "y": 700, "id": "upi", "kind": "qrCode", "color": "#8E0F35", "width": 240, "height": 300, "target": "upi", "opacity": 1, "isLocked": false, "rotation": 0}], "durationSec": 5, "backgroundColor": "#FFFDF4"}], "palette": ["#2A0518", "#8E0F35", "#FFCF5C"], "version": 1, "language": "en", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF4DC", "nameFontId": "poppins-bold", "accentColor": "#FFCF5C", "bottomInset": 0, "accentTextColor": "#2A0518", "backgroundColor": "#2A0518", "headerTextColor": "#2A0518"}}, "mediaIds": ["4d9703c5-079b-419c-ad53-ac7f63236d21", "84b283f2-4c3c-483b-9922-7b18a01a6b2a"]}', NULL, NULL, NULL, 6, 'd4d7652a-2345-4a6a-95e4-d9b816586a83', 'Flat 30% Off

शर्मा मिष्ठान
📞 +91 90000 00001
📍 सदर बाज़ार, जयपुर
✉️ sharma@example.com
🌐 sharma.example', 0);


INSERT INTO public.media (id, user_id, created_at, purpose, content_type, width, height, byte_length) VALUES
	('521ce1a0-897a-46a1-9d40-af15a2a45ff4', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.189+00', 'logo', 'image/png', 8, 8, 96),
	('977c915e-5bcb-4f2d-8419-060a2fdb3b8c', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.742+00', 'photo', 'image/jpeg', 8, 8, 270),
	('f5a0c7d2-02c7-4c2f-9109-9c66c44f6996', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.849+00', 'export', 'image/png', 8, 8, 96),
	('8d523b84-4bc3-4f26-9db1-0fba51c52459', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:42.882+00', 'export', 'image/webp', 8, 8, 68),
	('4646fc9c-fc3d-4153-9c2b-a635df64c385', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:45.176+00', 'photo', 'image/jpeg', 8, 8, 270),
	('71ecfadf-69e3-488e-8f46-1a68443c4749', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:09.766+00', 'export', 'video/mp4', 1080, 1350, 163426),
	('a0618137-fc59-4a69-9af0-80466aa4815e', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:09.771+00', 'export', 'image/webp', 360, 450, 8356),
	('63a8fd62-1a41-4e6e-9b87-ca65a759a94c', '02a1dee3-5bbf-44b4-99ee-2942b740e394', '2027-01-11 07:07:13.718+00', 'photo', 'image/jpeg', 8, 8, 270),
	('84b283f2-4c3c-483b-9922-7b18a01a6b2a', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:13.946+00', 'logo', 'image/png', 8, 8, 96),
	('4d9703c5-079b-419c-ad53-ac7f63236d21', '2c134805-a5ff-4c44-8624-122207e51204', '2027-01-11 07:07:14.139+00', 'photo', 'image/jpeg', 8, 8, 270);


INSERT INTO public.occasion_dates (occasion_id, date, is_approximate) VALUES
	('diwali', '2027-10-29', false),
	('diwali', '2028-10-17', false),
	('diwali', '2029-11-05', false),
	('diwali', '2030-10-26', false);


INSERT INTO public.occasions (id, name, recurring, languages, fixed_date) VALUES
	('diwali', '{"as": "দীপাৱলী", "bn": "দীপাবলি", "en": "Diwali", "gu": "દિવાળી", "hi": "दिवाली", "kn": "ದೀಪಾವಳಿ", "ml": "ദീപാവലി", "mr": "दिवाळी", "or": "ଦୀପାବଳି", "pa": "ਦੀਵਾਲੀ", "ta": "வட இந்திய தீபாவளி", "te": "దీపావళి", "ur": "دیوالی"}', false, '{en,hi,ta,te,kn,ml,bn,mr,pa,gu,or,as,ur}', NULL);


INSERT INTO public.purchases (id, user_id, product_id, store_transaction_id, expires_at, verified_at) VALUES
	('1b43d2ac-d82d-4648-b6c9-d79a73fba247', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', 'credits-50', 'GPA.cfe99a7b-318d-487c-8885-a323a6b104cb', NULL, '2027-01-11 07:06:42.092+00'),
	('0febd660-0b7b-4d68-aa9a-757f242c204c', '5333a240-9aac-4607-94dd-90d8031a058f', 'premium-monthly', 'GPA.9b21ab14-7e1e-43b2-a1ad-3341876744ec', '2100-01-01 00:00:00+00', '2027-01-11 07:07:13.277+00'),
	('2c40decd-37d5-486b-b4a4-3c03f237c0f7', '02a1dee3-5bbf-44b4-99ee-2942b740e394', 'credits-20', 'GPA.9014f9a7-14ef-4f8a-9481-4c33d5b5bea9', NULL, '2027-01-11 07:07:13.672+00'),
	('4be203af-6d86-49f1-874a-71306393330d', '2c134805-a5ff-4c44-8624-122207e51204', 'credits-20', 'GPA.e8c06fa1-63e3-4bdf-b6c6-bdbf8f17ad74', NULL, '2027-01-11 07:07:13.869+00');


INSERT INTO public.rate_limits (key, points, expire) VALUES
	('CODES_PER_RECIPIENT_PER_HOUR:cViEbMeAH4RZqwWOoPDenkY9fmMy6-F4OTG6QcTq52k', 1, 1799654801658),
	('PURCHASE_CHECKS_PER_USER_PER_HOUR:SpkkKCAtAQQ7-GXCGvlRfm3MaXe_T-TLyhQCnsu98m8', 1, 1799654802070),
	('DESIGN_COPIES_PER_USER_PER_HOUR:SpkkKCAtAQQ7-GXCGvlRfm3MaXe_T-TLyhQCnsu98m8', 1, 1799654803150),
	('ASSISTANT_MESSAGES_PER_USER_PER_HOUR:SpkkKCAtAQQ7-GXCGvlRfm3MaXe_T-TLyhQCnsu98m8', 1, 1799654831109),
	('CODES_PER_RECIPIENT_PER_HOUR:pOFkMquEbAIzAa-kZqoHdbrs7muNCJ2TTDn1pnMhwMA', 1, 1799654832990),
	('PURCHASE_CHECKS_PER_USER_PER_HOUR:x-wicdmC2Z9umE3hjJL1IlVrtDZDFm89Gkkjp1nH6LM', 1, 1799654833253),
	('CODES_PER_RECIPIENT_PER_HOUR:8KQ_0OOUxPamWJjJ3zAxxXBL_7uAzCfwG6mx4XlwC-I', 1, 1799654833569),
	('PURCHASE_CHECKS_PER_USER_PER_HOUR:OecCtdV_M2ZIxi8Zba3g9fSfakkqzbqNo5ExH2A8hu4', 1, 1799654833646),
	('CODES_PER_RECIPIENT_PER_HOUR:yB4Qq4zUuue9s-i9Cy07lJA-_wQCrSP70bguC6FSd38', 1, 1799654833778),
	('VERIFICATIONS_PER_ADDRESS_PER_HOUR:b2ogBMSWVjO92TrSpbIjGV72TvELQm2hshcdrN-5x00', 4, 1799654801924),
	('PURCHASE_CHECKS_PER_USER_PER_HOUR:MyAyzxCy_NyPsvdR1O_yQIaEtC4rFEU9_tzE5rZzeAg', 1, 1799654833856),
	('CODES_PER_ADDRESS_PER_HOUR:b2ogBMSWVjO92TrSpbIjGV72TvELQm2hshcdrN-5x00', 5, 1799654801536),
	('CODES_PER_RECIPIENT_PER_HOUR:bOz8uFPRX13jJgJ0cZR2pwvHkpLjnKV-3UnvvRSnSjw', 1, 1799654834414);


INSERT INTO public.refresh_tokens (token_hash, session_id, parent_token_hash) VALUES
	('0Mn3UYQS5dfBdVsqRpHec-1F-DwbnX6SXdem3Udcjvw', '5c5f7688-2959-4ea2-aef4-6cbd8d6b3638', NULL),
	('YMgnaL09kLDJ3W_vOLsmTARGhnmeS022ALl-NxuahqU', '5c5f7688-2959-4ea2-aef4-6cbd8d6b3638', '0Mn3UYQS5dfBdVsqRpHec-1F-DwbnX6SXdem3Udcjvw'),
	('fAwSBfJhk6T2dGGGrR1RTjHvIBYbWx6eT51SFvj6JDM', '90f9a79c-5d90-41f4-a313-7c9415217f64', NULL),
	('j_2l5MXnFJnaM59x6kh_4EkA8FJ9t6hN_je_zoj07fo', '90f9a79c-5d90-41f4-a313-7c9415217f64', 'fAwSBfJhk6T2dGGGrR1RTjHvIBYbWx6eT51SFvj6JDM'),
	('eVSfypI9Rf_rzDr4KRtOFQRWZRecvEHTiTEGB1vw9Oc', '1113d6a9-f261-4cf1-a9aa-791b015f3cf0', NULL);


INSERT INTO public.reports (id, user_id, created_at, target_kind, target_id, result_index, reason, comment, request_text, reported_text) VALUES
	('0ea6758a-c498-428d-b9cf-e430e96a2793', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:12.612+00', 'aiResult', '34246111-7822-4d2b-a2ec-08906e8e04e2', 2, 'other', 'ठीक नहीं', 'दिवाली पर काजू कतली पर 20% छूट', '20%
दिवाली
काजू कतली ऑफ़र
ख़ास ऑफ़र
की छूट'),
	('9a36bf28-909d-459c-b5cc-fa7e814cd4a7', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:07:12.661+00', 'assistantReply', '62a4f88a-031d-429e-b519-3ff8022585e0', 0, 'other', 'ठीक नहीं', 'Diwali offer ideas', 'Diwali is on Fri, 29 October. Post your offer a few days ahead, and a plain greeting on the day. Try a combo: your best seller with a drink or a sweet. Pick an offer you can afford, or tell me your price or discount.
दिवाली सेल
दीपावली
हर कॉम्बो के साथ ड्रिंक मुफ़्त
फ़ैमिली पैक ख़ास दाम पर
स्वाद ज़रूर लें');


INSERT INTO public.sessions (id, user_id, last_used_token_hash, expires_at) VALUES
	('5c5f7688-2959-4ea2-aef4-6cbd8d6b3638', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '0Mn3UYQS5dfBdVsqRpHec-1F-DwbnX6SXdem3Udcjvw', '2100-01-01 00:00:00+00'),
	('90f9a79c-5d90-41f4-a313-7c9415217f64', '5333a240-9aac-4607-94dd-90d8031a058f', 'fAwSBfJhk6T2dGGGrR1RTjHvIBYbWx6eT51SFvj6JDM', '2100-01-01 00:00:00+00'),
	('1113d6a9-f261-4cf1-a9aa-791b015f3cf0', '2c134805-a5ff-4c44-8624-122207e51204', NULL, '2100-01-01 00:00:00+00');


INSERT INTO public.sign_in_codes (recipient_hash, code_hash, failed_attempt_count, expires_at) VALUES
	('7GIShtqLGjKKuf08hbu3a00KLmoya5lvnPk7NT-UCAg', '0XCnSNbsn0a-x3CA-b3wKif8G4SVDcbJ-p-kwmRhUsg', 0, '2027-01-11 07:17:14.418+00');


INSERT INTO public.template_counts (language, aspect, message_id, category_id, occasion_id, content_type, type, tier, template_count, min_sort_key, max_sort_key) VALUES
	('all', '1:1', 'fathers-day-greeting', 'general', 'fathers-day', 'festival-greeting', 'poster', 'free', 78, 3415, 120589),
	('all', '1:1', 'mahavir-jayanti-greeting', 'general', 'mahavir-jayanti', 'festival-greeting', 'poster', 'free', 78, 3368, 120569);


INSERT INTO public.template_grants (user_id, created_at, template_id) VALUES
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:44.985+00', '8cf32ce9-36f0-8d91-8e43-8b8d749ec214'),
	('5333a240-9aac-4607-94dd-90d8031a058f', '2027-01-11 07:07:13.343+00', 'ba2f07f0-4ca4-8f51-8e28-984d97969dad');


INSERT INTO public.template_unlocks (design_id, user_id, created_at, template_id, idempotency_key) VALUES
	('6fa84861-28eb-4204-b961-c6544d172293', 'e5faf7b0-9e77-479d-abe8-935a48ac088f', '2027-01-11 07:06:44.983+00', '8cf32ce9-36f0-8d91-8e43-8b8d749ec214', 'unlock');


INSERT INTO public.templates (id, type, title, message_id, category_id, occasion_id, content_type, language, aspect, tier, credit_cost, duration_sec, brand_overlay, composition, layout_id, main_artwork_id, content_hash, sort_key) VALUES
	('8cf32ce9-36f0-8d91-8e43-8b8d749ec214', 'poster', 'मिठाई के डिब्बे', 'mithai-boxes', 'sweets-bakery', NULL, 'offer', 'hi', '4:5', 'premium', 2, NULL, '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#04303A", "nameFontId": "playfair-bold", "accentColor": "#D9145A", "bottomInset": 0, "accentTextColor": "#FFFFFF", "backgroundColor": "#FFFFFF", "headerTextColor": "#FFFFFF"}', '{"aspect": "4:5", "heroId": "mithai-gift-box", "language": "hi", "messageId": "mithai-boxes", "paletteId": "peacock", "artworkSetId": "elegant-bokeh-cameo"}', 'cameo', 'mithai-gift-box', '05bd8007ea03a882', 9800),
	('ba2f07f0-4ca4-8f51-8e28-984d97969dad', 'video', 'चॉकलेट केक', 'chocolate-cake', 'sweets-bakery', NULL, 'offer', 'hi', '4:5', 'premium', 2, 14, '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FCEFE8", "nameFontId": "playfair-bold", "accentColor": "#E9C48E", "bottomInset": 0, "accentTextColor": "#4A1230", "backgroundColor": "#4A1230", "headerTextColor": "#4A1230"}', '{"aspect": "4:5", "heroId": "chocolate-drip-cake", "language": "hi", "messageId": "chocolate-cake", "paletteId": "blush", "artworkSetId": "calm-laurel-cameo", "storyboardId": "burst"}', 'cameo', 'chocolate-drip-cake', '54308cf58a15811c', 11019);


INSERT INTO public.users (id, phone, email, password_hash, created_at, default_brand_kit_id, language, category_id, premium_until, change_sequence, deleted_at) VALUES
	('e5faf7b0-9e77-479d-abe8-935a48ac088f', '+919000000001', NULL, NULL, '2027-01-11 07:06:41.936+00', 'ff30c0fd-462a-417f-961f-061e5fb0b936', 'hi', 'sweets-bakery', NULL, 19, NULL),
	('5333a240-9aac-4607-94dd-90d8031a058f', NULL, 'owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$WdEn/BJZ/1Tne11rU//E+g$7lMVyJ2SD/W3oT/2Vkx7TVYIwhTl/1k551RlEKxzJuc', '2027-01-11 07:07:13.173+00', NULL, 'en', NULL, '2100-01-01 00:00:00+00', 1, NULL),
	('02a1dee3-5bbf-44b4-99ee-2942b740e394', NULL, NULL, NULL, '2027-01-11 07:07:13.619+00', NULL, 'en', NULL, NULL, 0, '2027-01-11 07:07:13.738+00'),
	('2c134805-a5ff-4c44-8624-122207e51204', '+919000000002', NULL, NULL, '2027-01-11 07:07:13.815+00', 'd4d7652a-2345-4a6a-95e4-d9b816586a83', 'en', NULL, NULL, 6, NULL);


SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 6, true);


SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);


SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 11, true);


SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 29, true);


SELECT pg_catalog.setval('public.ai_jobs_sequence_seq', 3, true);


SELECT pg_catalog.setval('public.chat_messages_sequence_seq', 2, true);


SELECT pg_catalog.setval('public.credit_ledger_sequence_seq', 11, true);


ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_pkey1 PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_queue_name_key UNIQUE (queue_name);


ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_key_key1 UNIQUE (key);


ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_pkey1 PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_known_crontabs
    ADD CONSTRAINT known_crontabs_pkey PRIMARY KEY (identifier);


ALTER TABLE ONLY graphile_worker.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_identifier_key UNIQUE (identifier);


ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.ai_jobs
    ADD CONSTRAINT ai_jobs_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.ai_results
    ADD CONSTRAINT ai_results_job_id_result_index_pk PRIMARY KEY (job_id, result_index);


ALTER TABLE ONLY public.applied_writes
    ADD CONSTRAINT applied_writes_user_id_record_id_idempotency_key_pk PRIMARY KEY (user_id, record_id, idempotency_key);


ALTER TABLE ONLY public.brand_kits
    ADD CONSTRAINT brand_kits_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.catalog_versions
    ADD CONSTRAINT catalog_versions_pkey PRIMARY KEY (version);


ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.designs
    ADD CONSTRAINT designs_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.exports
    ADD CONSTRAINT exports_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.occasion_dates
    ADD CONSTRAINT occasion_dates_occasion_id_date_pk PRIMARY KEY (occasion_id, date);


ALTER TABLE ONLY public.occasions
    ADD CONSTRAINT occasions_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT "purchases_storeTransactionId_unique" UNIQUE (store_transaction_id);


ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);


ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_target_unique UNIQUE (user_id, target_id, result_index);


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (recipient_hash);


ALTER TABLE ONLY public.template_grants
    ADD CONSTRAINT template_grants_user_id_template_id_pk PRIMARY KEY (user_id, template_id);


ALTER TABLE ONLY public.template_unlocks
    ADD CONSTRAINT template_unlocks_pkey PRIMARY KEY (design_id);


ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);


CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);


CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));


CREATE INDEX ai_jobs_unfinished_index ON public.ai_jobs USING btree (created_at) WHERE (status = ANY (ARRAY['pending'::text, 'running'::text]));


CREATE UNIQUE INDEX ai_jobs_user_id_idempotency_key_index ON public.ai_jobs USING btree (user_id, idempotency_key);


CREATE INDEX ai_jobs_user_id_sequence_index ON public.ai_jobs USING btree (user_id, sequence);


CREATE INDEX applied_writes_created_at_index ON public.applied_writes USING btree (created_at);


CREATE INDEX brand_kits_user_id_index ON public.brand_kits USING btree (user_id);


CREATE UNIQUE INDEX chat_messages_user_id_idempotency_key_role_index ON public.chat_messages USING btree (user_id, idempotency_key, role);


CREATE INDEX chat_messages_user_id_sequence_index ON public.chat_messages USING btree (user_id, sequence);


CREATE UNIQUE INDEX credit_ledger_idempotency_index ON public.credit_ledger USING btree (user_id, reason, ref_id, COALESCE(refunded_reason, ''::text));


CREATE INDEX credit_ledger_user_id_sequence_index ON public.credit_ledger USING btree (user_id, sequence);


CREATE INDEX designs_brand_kit_id_index ON public.designs USING btree (brand_kit_id);


CREATE INDEX designs_user_id_change_sequence_id_index ON public.designs USING btree (user_id, change_sequence, id);


CREATE INDEX exports_design_id_index ON public.exports USING btree (design_id);


CREATE INDEX exports_in_progress_index ON public.exports USING btree (user_id) WHERE (status = ANY (ARRAY['queued'::text, 'rendering'::text]));


CREATE UNIQUE INDEX exports_media_id_index ON public.exports USING btree (media_id);


CREATE INDEX exports_started_at_index ON public.exports USING btree (started_at);


CREATE INDEX exports_thumbnail_media_id_index ON public.exports USING btree (thumbnail_media_id);


CREATE INDEX exports_user_id_change_sequence_id_index ON public.exports USING btree (user_id, change_sequence, id);


CREATE UNIQUE INDEX exports_user_id_idempotency_key_index ON public.exports USING btree (user_id, idempotency_key);


CREATE INDEX media_user_id_index ON public.media USING btree (user_id);


CREATE INDEX purchases_user_id_index ON public.purchases USING btree (user_id);


CREATE INDEX refresh_tokens_session_id_index ON public.refresh_tokens USING btree (session_id);


CREATE INDEX sessions_expires_at_index ON public.sessions USING btree (expires_at);


CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);


CREATE INDEX template_counts_language_aspect_category_id_index ON public.template_counts USING btree (language, aspect, category_id);


CREATE UNIQUE INDEX template_unlocks_user_id_idempotency_key_index ON public.template_unlocks USING btree (user_id, idempotency_key);


CREATE INDEX templates_category_id_sort_key_index ON public.templates USING btree (category_id, sort_key);


CREATE INDEX templates_content_type_sort_key_index ON public.templates USING btree (content_type, sort_key);


CREATE INDEX templates_message_id_sort_key_index ON public.templates USING btree (message_id, sort_key);


CREATE INDEX templates_occasion_id_sort_key_index ON public.templates USING btree (occasion_id, sort_key);


CREATE UNIQUE INDEX templates_sort_key_index ON public.templates USING btree (sort_key);


ALTER TABLE ONLY public.ai_jobs
    ADD CONSTRAINT ai_jobs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.ai_results
    ADD CONSTRAINT ai_results_job_id_ai_jobs_id_fk FOREIGN KEY (job_id) REFERENCES public.ai_jobs(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.applied_writes
    ADD CONSTRAINT applied_writes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.brand_kits
    ADD CONSTRAINT brand_kits_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.designs
    ADD CONSTRAINT designs_brand_kit_id_brand_kits_id_fk FOREIGN KEY (brand_kit_id) REFERENCES public.brand_kits(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.designs
    ADD CONSTRAINT designs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.exports
    ADD CONSTRAINT exports_design_id_designs_id_fk FOREIGN KEY (design_id) REFERENCES public.designs(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.exports
    ADD CONSTRAINT exports_media_id_media_id_fk FOREIGN KEY (media_id) REFERENCES public.media(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.exports
    ADD CONSTRAINT exports_thumbnail_media_id_media_id_fk FOREIGN KEY (thumbnail_media_id) REFERENCES public.media(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.exports
    ADD CONSTRAINT exports_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.occasion_dates
    ADD CONSTRAINT occasion_dates_occasion_id_occasions_id_fk FOREIGN KEY (occasion_id) REFERENCES public.occasions(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.template_grants
    ADD CONSTRAINT template_grants_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.template_unlocks
    ADD CONSTRAINT template_unlocks_design_id_designs_id_fk FOREIGN KEY (design_id) REFERENCES public.designs(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.template_unlocks
    ADD CONSTRAINT template_unlocks_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_category_id_categories_id_fk FOREIGN KEY (category_id) REFERENCES public.categories(id);


ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_occasion_id_occasions_id_fk FOREIGN KEY (occasion_id) REFERENCES public.occasions(id);


ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;

