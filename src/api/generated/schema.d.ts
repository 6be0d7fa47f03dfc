// Generated from server/openapi.yaml by `npm run generate:api`.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server reaches its database */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        /** Run the same check with no body, for the app's connectivity probe */
        head: operations["probeHealth"];
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange a platform identity token for a session token
         * @description A refused identity token is answered with 403 INVALID_IDENTITY_TOKEN.
         */
        post: operations["createSession"];
        /** Revoke the session token */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the rider with every record, photo and public copy */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Tell a phone whether to erase its offline copy of an account
         * @description It needs no session, because a deleted account has none.
         */
        get: operations["getAccountStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read up to 500 records that changed after a cursor */
        get: operations["pullChanges"];
        put?: never;
        /**
         * Write up to 500 records
         * @description Each record is validated by itself against the schema of its type, or against Tombstone, so one invalid record does not block the others.
         */
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/factory": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the makers' settings, ordered by chart and then by weight
         * @description No parameters gives the whole catalog. No match gives an empty list.
         */
        get: operations["listFactorySettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/factory/charts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the charts with their limits and spacers, ordered by id */
        get: operations["listFactoryCharts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List tips, glossary entries, problem guides and manuals
         * @description The response has an ETag, and is compressed if the client accepts that.
         */
        get: operations["listArticles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/suggest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask the AI model for a starting point
         * @description Errors: 409 AI_NOT_CONFIGURED when the server has no AI provider; 429 AI_QUOTA_EXCEEDED after the rider's daily quota, which resets at midnight UTC; 422 NO_RELIABLE_SUGGESTION when the provider fails, times out or refuses, or its answer is truncated, malformed, or outside 30 to 350 psi, 0 to 30 clicks or a position's limits.
         */
        post: operations["suggestSettings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/strava/connection": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read the state of the rider's Strava connection and imports
         * @description The app reads this after any result of the browser session, and polls it while importStatus is importing. Rides arrive through GET /sync.
         */
        get: operations["getStravaConnection"];
        put?: never;
        /**
         * Complete the rider's connection attempt
         * @description Exchanges Strava's code, and reports the result in lastOutcome. A confirmation that is unknown, used or from another rider's attempt changes nothing.
         */
        post: operations["confirmStravaConnection"];
        /**
         * Revoke the grant and delete the imported rides
         * @description Succeeds while Strava is down, when the revocation is retried in the background, and when there is no connection.
         */
        delete: operations["deleteStravaConnection"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/strava/authorization": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a connection attempt
         * @description The URL is valid for one attempt within 10 minutes. Resets lastOutcome to null. Answers 409 STRAVA_NOT_CONFIGURED when the state is unavailable.
         */
        post: operations["createStravaAuthorization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/strava/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Receive the browser back from Strava's consent page */
        get: operations["receiveStravaCallback"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/strava/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Queue a read of the last 30 days, for pull-to-refresh
         * @description Answers 409 STRAVA_NOT_CONNECTED unless the state is connected, and 429 RATE_LIMITED past 10 requests in a quarter hour. Older rides that a maintenance task needs are imported when the task is pushed.
         */
        post: operations["createStravaImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/strava/webhook/{secret}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description STRAVA_WEBHOOK_SECRET. Any other value is answered with 404. */
                secret: string;
            };
            cookie?: never;
        };
        /** Answer Strava's challenge when the subscription is created */
        get: operations["verifyStravaWebhook"];
        put?: never;
        /** Queue an import for an activity or athlete event */
        post: operations["receiveStravaEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bikes/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add a photo to one of the rider's bikes
         * @description Refusals are 404 BIKE_NOT_FOUND (not pushed yet, deleted or another rider's), 409 PHOTO_LIMIT_REACHED (5 a bike), 409 PHOTO_ID_CONFLICT, 409 RECORD_LIMIT_REACHED, 410 PHOTO_DELETED, 413 PHOTO_TOO_LARGE, 422 INVALID_IMAGE and 422 TOO_MANY_PIXELS.
         */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read one of the rider's own photos
         * @description Any other id is answered with 404 PHOTO_NOT_FOUND.
         */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        /**
         * Delete one of the rider's own photos
         * @description Repeatable. It also leaves a tombstone for an id that has not been uploaded, so an upload that is still in flight is refused.
         */
        delete: operations["deletePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bikes/{id}/sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * List one of the rider's bikes in Explore
         * @description Repeatable. Push the bike and the profile first. Refusals are 404 BIKE_NOT_FOUND, 409 COMMUNITY_RULES_NOT_ACCEPTED and 409 DISPLAY_NAME_REQUIRED.
         */
        put: operations["startSharing"];
        post?: never;
        /**
         * Remove the bike and its photos from Explore
         * @description Repeatable. An unknown bike is answered with 404 BIKE_NOT_FOUND.
         */
        delete: operations["stopSharing"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/explore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search the public bikes, 20 a page
         * @description Every filter must match, and an empty one is ignored. Text matches the start of words, whatever their case, accents and punctuation. The most recently listed bike comes first, unless likeBikeId ranks them.
         */
        get: operations["searchListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/explore/{bikeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read one public bike
         * @description A bike that is no longer visible to the rider is answered with 404 LISTING_NOT_FOUND.
         */
        get: operations["getListing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/explore/{bikeId}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a photo of a public bike
         * @description Needs no session, so an image view can load the URL. It is answered with 404 PHOTO_NOT_FOUND as soon as the bike is not public.
         */
        get: operations["getListingPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/explore/{bikeId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report a listing to the editors
         * @description The reporter no longer sees the listing, and can still block its owner. A second report replaces the first. Refusals are 404 LISTING_NOT_FOUND and 409 OWN_LISTING.
         */
        post: operations["reportListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the riders that this rider has blocked */
        get: operations["listBlocks"];
        put?: never;
        /**
         * Hide every listing of a bike's owner from this rider
         * @description Repeatable. Refusals are 404 LISTING_NOT_FOUND and 409 OWN_LISTING.
         */
        post: operations["blockOwner"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Unblock a rider
         * @description Repeatable.
         */
        delete: operations["deleteBlock"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Problem: {
            code: string;
            message: string;
            details?: {
                path: string;
                message: string;
            }[];
        };
        Id: string;
        NullableId: string | null;
        /**
         * Format: date-time
         * @description An instant in UTC, in the years 1900 to 2099.
         */
        Timestamp: string;
        Credential: {
            /** @enum {string} */
            provider: "apple" | "google";
            identityToken: string;
            /** @description Apple only. The raw nonce. */
            nonce?: string;
            /** @description Apple only. Exchanged for the grant that account deletion revokes. */
            authorizationCode?: string;
        };
        Session: {
            token: string;
            userId: components["schemas"]["Id"];
        };
        Change: {
            /** @description profile, bike, setup, feedback, maintenanceTask, ride, historyEntry or photo (pull only). */
            type: string;
            record: {
                [key: string]: unknown;
            };
        };
        PullPage: {
            changes: components["schemas"]["Change"][];
            cursor: number;
            hasMore: boolean;
        };
        PushResult: {
            type: string;
            id: string | null;
            /** @enum {string} */
            status: "applied" | "stale" | "rejected";
            /** @description The server's record, when the status is stale. */
            record?: {
                [key: string]: unknown;
            };
            error?: components["schemas"]["Problem"];
        };
        Tombstone: {
            id: components["schemas"]["Id"];
            updatedAt: components["schemas"]["Timestamp"];
            deletedAt: components["schemas"]["Timestamp"];
        };
        /** @description The id is the user's id. */
        Profile: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            /** @default  */
            displayName: string;
            riderWeightKg: number;
            /** @default 5 */
            gearWeightKg: number;
            /**
             * @default trail
             * @enum {string}
             */
            style: "trail" | "enduro" | "downhill";
            /**
             * @default psi
             * @enum {string}
             */
            pressureUnit: "psi" | "bar";
            /**
             * @description Null follows pressureUnit.
             * @default null
             * @enum {string|null}
             */
            suspensionPressureUnit: "psi" | "bar" | null;
            /**
             * @default mm
             * @enum {string}
             */
            lengthUnit: "mm" | "in";
            /**
             * @default kg
             * @enum {string}
             */
            weightUnit: "kg" | "lb";
            /** @default [] */
            ignoredGearIds: string[];
            /** @default false */
            hasAiConsent: boolean;
            /** @default false */
            hasAcceptedCommunityRules: boolean;
        };
        Bike: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            name: string;
            /** @enum {string} */
            type: "mtb" | "emtb";
            /** @default  */
            brand: string;
            /** @default  */
            model: string;
            /** @default null */
            year: number | null;
            /** @default  */
            forkModel: string;
            /** @default null */
            forkChartId: string | null;
            /**
             * @default air
             * @enum {string}
             */
            forkSpringType: "air" | "coil";
            forkTravelMm: number;
            /** @default null */
            forkMaxPsi: number | null;
            /** @default null */
            forkMaxRebound: number | null;
            /** @default null */
            forkMaxLsc: number | null;
            /** @default  */
            shockModel: string;
            /** @default null */
            shockChartId: string | null;
            /**
             * @default air
             * @enum {string}
             */
            shockSpringType: "air" | "coil" | "none";
            /** @default null */
            shockStrokeMm: number | null;
            /** @default null */
            shockMaxPsi: number | null;
            /** @default null */
            shockMaxRebound: number | null;
            /** @default null */
            shockMaxLsc: number | null;
            /** @default 2.4 */
            frontTireWidthIn: number;
            /** @default 2.4 */
            rearTireWidthIn: number;
            /** @default true */
            tubeless: boolean;
            /** @default null */
            stravaGearId: string | null;
            /** @description Further gears that count for the bike, such as a second wheelset. */
            otherStravaGearIds?: string[];
            /** @default null */
            activeSetupId: components["schemas"]["NullableId"];
            /** @default null */
            coverPhotoId: components["schemas"]["NullableId"];
            /**
             * @description Changes only through the sharing route.
             * @default false
             */
            isPublic: boolean;
        };
        /** @description A null value is a dial that the part lacks, or a value that is not known yet. */
        Setup: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            bikeId: components["schemas"]["Id"];
            name: string;
            /** @enum {string} */
            source: "manual" | "guide" | "factory" | "ai" | "copied" | "explore";
            /**
             * @default dry
             * @enum {string}
             */
            condition: "dry" | "wet";
            /** @default null */
            baseSetupId: components["schemas"]["NullableId"];
            /**
             * @description On a wet copy, the dry values that it was calculated from.
             * @default null
             */
            baseValues: {
                [key: string]: number | string | null;
            } | null;
            /** @default null */
            forkPsi: number | null;
            /** @default null */
            forkSecondaryPsi: number | null;
            /** @default null */
            forkSpringRate: number | null;
            /** @default null */
            forkSagMm: number | null;
            /** @default null */
            forkTokens: number | null;
            /** @default null */
            forkRebound: number | null;
            /** @default null */
            forkHsr: number | null;
            /**
             * @description 0 to 30, or -15 to 15 when counted from the middle.
             * @default null
             */
            forkLsc: number | null;
            /**
             * @description 0 to 30, or -15 to 15 when counted from the middle.
             * @default null
             */
            forkHsc: number | null;
            /** @default open */
            forkCompressionOrigin: components["schemas"]["CompressionOrigin"];
            /** @default null */
            shockPsi: number | null;
            /** @default null */
            shockSpringRate: number | null;
            /** @default null */
            shockSagMm: number | null;
            /** @default null */
            shockTokens: number | null;
            /** @default null */
            shockRebound: number | null;
            /** @default null */
            shockHsr: number | null;
            /**
             * @description 0 to 30, or -15 to 15 when counted from the middle.
             * @default null
             */
            shockLsc: number | null;
            /**
             * @description 0 to 30, or -15 to 15 when counted from the middle.
             * @default null
             */
            shockHsc: number | null;
            /** @default open */
            shockCompressionOrigin: components["schemas"]["CompressionOrigin"];
            /** @default null */
            frontTirePsi: number | null;
            /** @default null */
            rearTirePsi: number | null;
            /** @default  */
            notes: string;
        };
        /** @enum {string} */
        CompressionOrigin: "open" | "middle" | "closed";
        Feedback: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            bikeId: components["schemas"]["Id"];
            setupId: components["schemas"]["Id"];
            frontRating: number;
            rearRating: number;
            /** @default [] */
            tags: ("bottomsOut" | "rimStrikes" | "unusedTravel" | "bouncy" | "packsDown" | "harsh" | "dives" | "lowGrip")[];
            /** @default null */
            bracketRunId: components["schemas"]["NullableId"];
            /**
             * @description The name of the setup field that the run tunes.
             * @default null
             */
            bracketParam: string | null;
            /** @default null */
            bracketStep: number | null;
            /**
             * @description The value of bracketParam that was ridden.
             * @default null
             */
            bracketValue: number | null;
            /**
             * @description Set on the last feedback of a run that has ended.
             * @default null
             * @enum {string|null}
             */
            bracketEnd: "settled" | "stopped" | "edited" | null;
        };
        MaintenanceTask: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            bikeId: components["schemas"]["Id"];
            /** @description The key of a known task type, or the rider's own text. */
            type: string;
            /**
             * @default null
             * @enum {string|null}
             */
            intervalKind: "hours" | "km" | null;
            /** @default null */
            intervalValue: number | null;
            /** @default null */
            intervalDays: number | null;
            lastDoneAt: components["schemas"]["Timestamp"];
            /**
             * @description Usage that no ride records, in the unit of intervalKind.
             * @default 0
             */
            initialUsage: number;
            /** @default null */
            manualArticleId: string | null;
        };
        /** @description A push changes only bikeId and isIgnored of a ride from Strava. */
        Ride: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            /** @default null */
            bikeId: components["schemas"]["NullableId"];
            /**
             * @default manual
             * @enum {string}
             */
            source: "strava" | "manual";
            startDate: components["schemas"]["Timestamp"];
            movingTimeS: number;
            distanceM: number;
            /** @default false */
            isIgnored: boolean;
            /** @default null */
            stravaActivityId: string | null;
            /** @default null */
            stravaGearId: string | null;
            /** @default null */
            stravaGearName: string | null;
            /**
             * @description The recording device, for the attribution that Strava requires.
             * @default null
             */
            deviceName: string | null;
        };
        HistoryEntry: {
            id: components["schemas"]["Id"];
            createdAt?: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            bikeId: components["schemas"]["Id"];
            /** @enum {string} */
            kind: "setup" | "feedback" | "ride" | "maintenance";
            /**
             * @default edited
             * @enum {string}
             */
            event: "created" | "edited" | "activated" | "undone" | "deleted" | "wetCopySaved" | "trialApplied" | "settled" | "stopped" | "done";
            /** @default null */
            refId: components["schemas"]["NullableId"];
            /**
             * @description The setup's name or the task's type at the time.
             * @default
             */
            summary: string;
            /** @default [] */
            changes: components["schemas"]["FieldChange"][];
            /** @description The source of a created setup. */
            setupSource?: string;
            /** @description The parts, setup or shared bike that a created setup came from. */
            sourceName?: string;
            /** @description The usage at which a task was done, in the unit of usageKind. */
            usage?: number;
            /** @enum {string} */
            usageKind?: "hours" | "km" | "days";
        };
        /** @description A change of compression clicks carries the origin of each count. */
        FieldChange: {
            field: string;
            oldValue: number | string | null;
            newValue: number | string | null;
            oldOrigin?: components["schemas"]["CompressionOrigin"];
            newOrigin?: components["schemas"]["CompressionOrigin"];
        };
        /** @description Written by the photo routes, never by a push. */
        Photo: {
            id: components["schemas"]["Id"];
            createdAt: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            /** @default null */
            deletedAt: null;
            bikeId: components["schemas"]["Id"];
            width: number;
            height: number;
        };
        /** @description One weight band. A null weight is an open end, and any other null is not published. A property that ends in To is the high end of a range. */
        FactorySetting: {
            id: string;
            chartId: string;
            /** @description The chart's name. */
            model: string;
            weightFromKg: number | null;
            weightToKg: number | null;
            psi: number;
            psiTo: number | null;
            secondaryPsi: number | null;
            secondaryPsiTo: number | null;
            rebound: number | null;
            reboundTo: number | null;
            hsr: number | null;
            hsrTo: number | null;
            lsc: number | null;
            lscTo: number | null;
            hsc: number | null;
            hscTo: number | null;
        };
        /** @description A null year or travel is an open end. Any other null is not published. */
        FactoryChart: {
            id: string;
            /** @enum {string} */
            kind: "fork" | "shock";
            /** @description Brand, model, variant and damper, joined by spaces. */
            name: string;
            brand: string;
            model: string;
            variant: string | null;
            damper: string | null;
            yearFrom: number | null;
            yearTo: number | null;
            travelFromMm: number | null;
            travelToMm: number | null;
            maxPsi: number | null;
            ebikeOffsetPsi: number | null;
            /** @enum {string} */
            weightBasis: "geared" | "body";
            /** @description Set when the chart's rows are a start rule written out. */
            psiPerLb: number | null;
            secondaryChamber: string | null;
            /** @enum {string|null} */
            compressionOrigin: "open" | "middle" | "closed" | null;
            maxRebound: number | null;
            maxHsr: number | null;
            maxLsc: number | null;
            maxHsc: number | null;
            sagFromPercent: number | null;
            sagToPercent: number | null;
            sourceCount: number | null;
            sourceUrl: string | null;
            spacers: {
                travelMm: number;
                stockCount: number;
                maxCount: number;
            }[];
        };
        /** @enum {string} */
        ArticleKind: "tip" | "glossary" | "problem" | "manual";
        Article: {
            id: string;
            kind: components["schemas"]["ArticleKind"];
            /** @description A problem's title completes "What should I do when…". */
            title: string;
            /** @description One sentence. */
            summary: string;
            /** @description Markdown. A link to another article is `[text](article:<id>)`. */
            body: string;
            /** @description Property names of the Setup schema, such as forkLsc. */
            relatedParams: string[];
            /**
             * @description The drawing that the app shows above the body.
             * @enum {string|null}
             */
            illustration: "sag" | "rebound" | "compression" | "tire" | null;
            /** @description What a manual's job needs. Empty for other kinds. */
            tools: string[];
            /** @description How long a manual's steps take. Null for other kinds. */
            durationMinutes: number | null;
            sortOrder: number;
        };
        /** @description A fork or a shock. A hardtail's request has no shock. */
        AiPosition: {
            model: string;
            chartId: string | null;
            /** @enum {string} */
            springType: "air" | "coil";
            /** @description The fork's travel or the shock's stroke. */
            travelMm: number | null;
            compressionOrigin: components["schemas"]["CompressionOrigin"];
            /** @description No suggested value passes a limit. Null is an unknown limit. */
            limits: {
                maxPsi: number | null;
                maxRebound: number | null;
                maxLsc: number | null;
            };
        };
        /** @description All that reaches the AI provider, beside the factory rows of each chartId. */
        AiSuggestionRequest: {
            riderWeightKg: number;
            gearWeightKg: number;
            /** @enum {string} */
            style: "trail" | "enduro" | "downhill";
            /** @enum {string} */
            bikeType: "mtb" | "emtb";
            fork: components["schemas"]["AiPosition"];
            shock?: components["schemas"]["AiPosition"];
        };
        /** @description Rebound is counted from closed, and compression from the position's compressionOrigin. A value is null when it was not asked for (a coil's pressure, compression counted from the middle, a hardtail's shock). Compression is also null when the model knows of no such dial. */
        AiSuggestion: {
            forkPsi: number | null;
            forkRebound: number | null;
            forkLsc: number | null;
            shockPsi: number | null;
            shockRebound: number | null;
            shockLsc: number | null;
        };
        /**
         * @description How the latest connection attempt ended, or null if it has not (the rider closed the browser, or the app has not confirmed it). declined: canceled on the consent page. missingScope: no access to activities was granted. athleteLinked: the athlete belongs to another account. expired: the attempt took over 10 minutes or was used before. unreachable: the code exchange failed. A failed attempt leaves an existing connection in place.
         * @enum {string|null}
         */
        StravaOutcome: "connected" | "declined" | "missingScope" | "athleteLinked" | "expired" | "unreachable" | null;
        StravaConnection: {
            /**
             * @description unavailable: the server has no Strava credentials. revoked: the rider withdrew access on Strava, and the imported rides are deleted.
             * @enum {string}
             */
            state: "unavailable" | "disconnected" | "connected" | "revoked";
            /** @description Connected without activity:read_all, so rides visible to "Only You" are not imported. */
            hasPartialScopes: boolean;
            lastOutcome: components["schemas"]["StravaOutcome"];
            /**
             * @description importing: a read is queued or running. rateLimited: it waits until importResumesAt. unreachable: it failed and will be retried.
             * @enum {string}
             */
            importStatus: "idle" | "importing" | "rateLimited" | "unreachable";
            /**
             * Format: date-time
             * @description Set while importStatus is rateLimited.
             */
            importResumesAt: string | null;
            /** @description The stored rides from Strava. It grows page by page during an import. */
            importedRideCount: number;
            /**
             * Format: date-time
             * @description When the last complete read ended. Null until the first one has.
             */
            lastImportAt: string | null;
        };
        StravaEvent: {
            /** @enum {string} */
            object_type: "activity" | "athlete";
            /** @enum {string} */
            aspect_type: "create" | "update" | "delete";
            object_id: number;
            object_id_str?: string;
            owner_id: number;
            owner_id_str?: string;
            subscription_id: number;
            event_time?: number;
            updates?: {
                [key: string]: unknown;
            };
        };
        /** @description The public fields of a Bike. */
        PublicBike: {
            name: string;
            /** @enum {string} */
            type: "mtb" | "emtb";
            brand: string;
            model: string;
            year: number | null;
            forkModel: string;
            forkChartId: string | null;
            /** @enum {string} */
            forkSpringType: "air" | "coil";
            forkTravelMm: number;
            shockModel: string;
            shockChartId: string | null;
            /** @enum {string} */
            shockSpringType: "air" | "coil" | "none";
            shockStrokeMm: number | null;
            frontTireWidthIn: number;
            rearTireWidthIn: number;
            tubeless: boolean;
        };
        /** @description The public fields of the active Setup. Null when the bike has none. */
        PublicSetup: {
            /** @enum {string} */
            condition: "dry" | "wet";
            forkPsi: number | null;
            forkSecondaryPsi: number | null;
            forkSpringRate: number | null;
            forkSagMm: number | null;
            forkTokens: number | null;
            forkRebound: number | null;
            forkHsr: number | null;
            forkLsc: number | null;
            forkHsc: number | null;
            forkCompressionOrigin: components["schemas"]["CompressionOrigin"];
            shockPsi: number | null;
            shockSpringRate: number | null;
            shockSagMm: number | null;
            shockTokens: number | null;
            shockRebound: number | null;
            shockHsr: number | null;
            shockLsc: number | null;
            shockHsc: number | null;
            shockCompressionOrigin: components["schemas"]["CompressionOrigin"];
            frontTirePsi: number | null;
            rearTirePsi: number | null;
        } | null;
        Listing: {
            bikeId: components["schemas"]["Id"];
            setupId: components["schemas"]["NullableId"];
            /** @description Empty when the owner has cleared it since sharing. */
            ownerDisplayName: string;
            /** @description Whether the bike belongs to the rider who asks. */
            isOwn: boolean;
            /** @description Paths to append to the API's address, cover first. Add ?size=thumbnail in lists. */
            photoUrls: string[];
            bike: components["schemas"]["PublicBike"];
            setup: components["schemas"]["PublicSetup"];
        };
        ListingPage: {
            listings: components["schemas"]["Listing"][];
            /** @description Null on the last page. */
            nextCursor: string | null;
        };
        Report: {
            /** @enum {string} */
            reason: "offensive" | "spam" | "unsafe" | "privacy" | "other";
            comment?: string;
        };
        Block: {
            id: components["schemas"]["Id"];
            /** @description The blocked rider's display name at the time of the block. */
            displayName: string;
            createdAt: components["schemas"]["Timestamp"];
        };
    };
    responses: {
        /** @description The request failed. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    error: components["schemas"]["Problem"];
                };
            };
        };
        /** @description The connection. */
        StravaConnection: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["StravaConnection"];
            };
        };
        /** @description An upright JPEG without metadata. */
        Image: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "image/jpeg": string;
            };
        };
        /** @description The bike record with its new isPublic and an unchanged updatedAt. The next pull holds it too. */
        SharingResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Bike"];
            };
        };
    };
    parameters: {
        PathId: components["schemas"]["Id"];
        /** @description The longer edge is at most 2,048 px (full) or 800 px (thumbnail). */
        PhotoSize: "full" | "thumbnail";
        PathBikeId: components["schemas"]["Id"];
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server is ready. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    probeHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server is ready. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Credential"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The token is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getAccountStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The userId of a session. */
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account's status. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description False for an existing account and for an unknown id alike. */
                        isDeleted: boolean;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                /** @description The cursor of the previous page. */
                since?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of changes, in commit order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    changes: components["schemas"]["Change"][];
                };
            };
        };
        responses: {
            /** @description One result per change, in request order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        results: components["schemas"]["PushResult"][];
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFactorySettings: {
        parameters: {
            query?: {
                /** @description A chart id, or words that must all be in the chart's name. A number may also be a travel in mm, as in "Fox 36 160". A model's whole name excludes the brand's other models, so "Fox 34" is not a Fox 34 SL. */
                model?: string;
                /** @description In kg, on the chart's weightBasis. Keeps each chart's last row that starts at or below it, and no row if it is outside the chart. */
                weight?: number;
            };
            header?: {
                "If-None-Match"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The matching rows. */
            200: {
                headers: {
                    ETag?: string;
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FactorySetting"][];
                };
            };
            /** @description The catalog still has the ETag in If-None-Match. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listFactoryCharts: {
        parameters: {
            query?: never;
            header?: {
                "If-None-Match"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every chart. */
            200: {
                headers: {
                    ETag?: string;
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FactoryChart"][];
                };
            };
            /** @description The catalog still has the ETag in If-None-Match. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listArticles: {
        parameters: {
            query?: {
                /** @description Without it, articles of every kind are returned. */
                kind?: components["schemas"]["ArticleKind"];
            };
            header?: {
                /** @description The ETag of the cached response. */
                "If-None-Match"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The articles, ordered by kind, sortOrder and title. */
            200: {
                headers: {
                    ETag?: string;
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Article"][];
                };
            };
            /** @description The cached response is current. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    suggestSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AiSuggestionRequest"];
            };
        };
        responses: {
            /** @description The suggested values. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AiSuggestion"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getStravaConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["StravaConnection"];
            default: components["responses"]["Error"];
        };
    };
    confirmStravaConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description From the redirect of GET /strava/callback. */
                    confirmation: string;
                };
            };
        };
        responses: {
            200: components["responses"]["StravaConnection"];
            default: components["responses"]["Error"];
        };
    };
    deleteStravaConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The rider is disconnected. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createStravaAuthorization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The consent page to open in the browser. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        url: string;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    receiveStravaCallback: {
        parameters: {
            query?: {
                state?: string;
                code?: string;
                scope?: string;
                error?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A redirect to stanchion://strava?confirmation=, with a single-use value for POST /strava/connection. After a failure, a redirect to stanchion://strava?outcome=, with a StravaOutcome. */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    createStravaImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            202: components["responses"]["StravaConnection"];
            default: components["responses"]["Error"];
        };
    };
    verifyStravaWebhook: {
        parameters: {
            query: {
                "hub.mode": string;
                "hub.challenge": string;
                "hub.verify_token": string;
            };
            header?: never;
            path: {
                /** @description STRAVA_WEBHOOK_SECRET. Any other value is answered with 404. */
                secret: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The challenge. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        "hub.challenge": string;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    receiveStravaEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description STRAVA_WEBHOOK_SECRET. Any other value is answered with 404. */
                secret: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StravaEvent"];
            };
        };
        responses: {
            /** @description The event is queued or ignored. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description JPEG, PNG or WebP of at most 1,048,576 bytes and 25 megapixels.
                     */
                    photo: string;
                    /** @description A client-made photo id. Repeating an upload with it stores one photo. */
                    id?: components["schemas"]["Id"];
                };
            };
        };
        responses: {
            /** @description The photo record, also for a repeated upload. The next pull holds it too. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                /** @description The longer edge is at most 2,048 px (full) or 800 px (thumbnail). */
                size?: components["parameters"]["PhotoSize"];
            };
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Image"];
            default: components["responses"]["Error"];
        };
    };
    deletePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo record is a tombstone. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    startSharing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["SharingResult"];
            default: components["responses"]["Error"];
        };
    };
    stopSharing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["SharingResult"];
            default: components["responses"]["Error"];
        };
    };
    searchListings: {
        parameters: {
            query?: {
                /** @description Words of the brand or the model. */
                query?: string;
                brand?: string;
                model?: string;
                /** @description Fork travel in mm, compared to the nearest 10 mm. */
                travel?: number | null;
                type?: "mtb" | "emtb" | "";
                /** @description One of the rider's bikes, which is left out of the results. Ranks by same model, then same fork or shock, then close travel. A bike that has not been pushed ranks nothing. */
                likeBikeId?: components["schemas"]["Id"];
                /** @description The nextCursor of the previous page of the same search. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of listings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bikeId: components["parameters"]["PathBikeId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The listing. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Listing"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getListingPhoto: {
        parameters: {
            query?: {
                /** @description The longer edge is at most 2,048 px (full) or 800 px (thumbnail). */
                size?: components["parameters"]["PhotoSize"];
            };
            header?: never;
            path: {
                bikeId: components["parameters"]["PathBikeId"];
                photoId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Image"];
            default: components["responses"]["Error"];
        };
    };
    reportListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bikeId: components["parameters"]["PathBikeId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Report"];
            };
        };
        responses: {
            /** @description The report is stored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listBlocks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The blocks, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Block"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    blockOwner: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    bikeId: components["schemas"]["Id"];
                };
            };
        };
        responses: {
            /** @description The block. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Block"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteBlock: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["PathId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The rider has no block with this id. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
}
