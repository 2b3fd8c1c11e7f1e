openapi: 3.0.3
info:
  title: Bellyleaf API
  version: 1.0.0
paths:
  /auth/apple:
    post:
      operationId: signInWithApple
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInInput'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/email/request:
    post:
      operationId: requestEmailCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      description: Receives App Store Server Notifications V2.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppStoreNotification'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/google-play/notifications:
    post:
      operationId: receiveGooglePlayNotification
      description: Receives real-time developer notifications from an authenticated
        Pub/Sub push.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GooglePlayNotification'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /billing/purchases:
    post:
      operationId: verifyPurchase
      description: Verifies a new or restored purchase, and returns the user with
        the resulting plan.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /comments/{comment_id}:
    delete:
      operationId: deleteComment
      parameters:
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /content-reports:
    post:
      operationId: createContentReport
      tags:
      - content-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContentReportInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /evidence/citations:
    get:
      operationId: listCitations
      tags:
      - evidence
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Citation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /evidence/ingredient-keys:
    get:
      operationId: getEvidenceIngredientKeys
      tags:
      - evidence
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EvidenceIngredientKeys'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /explanations:
    post:
      operationId: createExplanation
      tags:
      - explanations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExplanationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Explanation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /feed:
    get:
      operationId: getFeed
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      tags:
      - feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /gut-records:
    get:
      operationId: listGutRecords
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Last local date, inclusive.
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: First local date, inclusive.
      tags:
      - gut-records
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GutRecordPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /gut-records/{record_id}:
    get:
      operationId: getGutRecord
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gut-records
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GutRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: saveGutRecord
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gut-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GutRecordInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GutRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteGutRecord
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gut-records
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: checkHealth
      description: Returns 200 when a database query succeeds.
      tags:
      - health
      responses:
        '200':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ingredients:
    get:
      operationId: listIngredients
      tags:
      - ingredients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Food'
          description: ''
        '304':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/blocked-users:
    get:
      operationId: listBlockedUsers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedUserPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/deletion:
    post:
      operationId: deleteAccount
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/export:
    get:
      operationId: exportAccount
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/notification-prefs:
    get:
      operationId: getNotificationPrefs
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPrefs'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updateNotificationPrefs
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPrefs'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPrefs'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/profile:
    put:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/suggested-users:
    get:
      operationId: listSuggestedUsers
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/usage:
    get:
      operationId: getUsage
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals:
    get:
      operationId: listMeals
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Last local date, inclusive.
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: First local date, inclusive.
      tags:
      - meals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals/{meal_id}:
    get:
      operationId: getMeal
      parameters:
      - in: path
        name: meal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: saveMeal
      parameters:
      - in: path
        name: meal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteMeal
      parameters:
      - in: path
        name: meal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals/{meal_id}/post:
    get:
      operationId: getMealPost
      description: '`postId` is null unless the caller owns the meal and has posted
        it.'
      parameters:
      - in: path
        name: meal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealPost'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals/{meal_id}/reanalyze:
    post:
      operationId: reanalyzeMeal
      parameters:
      - in: path
        name: meal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals/analyze:
    post:
      operationId: analyzePhoto
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnalysisInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Analysis'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals/frequent:
    get:
      operationId: listFrequentMeals
      tags:
      - meals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /meals/nutrition:
    post:
      operationId: calculateNutrition
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IngredientsInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NutritionEstimate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /media:
    post:
      operationId: uploadPhoto
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUpload'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /media/{key}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          default: full
          minLength: 1
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/content-reports:
    get:
      operationId: listOpenContentReports
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      tags:
      - moderation
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentReportPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/content-reports/{report_id}/dismiss:
    post:
      operationId: dismissContentReport
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/content-reports/{report_id}/hide:
    post:
      operationId: hideReportTarget
      parameters:
      - in: path
        name: report_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /plans:
    get:
      operationId: getPlans
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plans'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts:
    get:
      operationId: searchPosts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
          minLength: 1
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: publishPost
      description: If the meal has a post, updates its caption and visibility with
        status 200.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{post_id}:
    get:
      operationId: getPost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deletePost
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{post_id}/comments:
    get:
      operationId: listComments
      description: Newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createComment
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentInput'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{post_id}/reactions/{kind}:
    put:
      operationId: addReaction
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - save
          - want
        required: true
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeReaction
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - save
          - want
        required: true
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/details:
    get:
      operationId: getReportDetails
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Last local date, inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: First local date, inclusive.
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetails'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports/summary:
    get:
      operationId: getReportSummary
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Last local date, inclusive.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: First local date, inclusive.
        required: true
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users:
    get:
      operationId: searchUsers
      parameters:
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
          minLength: 1
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{user_id}:
    get:
      operationId: getProfile
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{user_id}/block:
    put:
      operationId: blockUser
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{user_id}/follow:
    put:
      operationId: followUser
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: unfollowUser
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{user_id}/followers:
    get:
      operationId: listFollowers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{user_id}/following:
    get:
      operationId: listFollowing
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileSummaryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{user_id}/posts:
    get:
      operationId: listUserPosts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: '`nextCursor` of the previous page.'
      - in: query
        name: reaction
        schema:
          enum:
          - save
          - want
          type: string
          minLength: 1
        description: List the posts that the user gave this reaction, in place of
          their own posts.
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AccountDeletionInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        handle:
          type: string
          maxLength: 20
      required:
      - handle
    AccountExport:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        formatVersion:
          type: integer
        exportedAt:
          type: string
          format: date-time
        profile:
          $ref: '#/components/schemas/CurrentUser'
        preferences:
          $ref: '#/components/schemas/NotificationPrefs'
        meals:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
        gutRecords:
          type: array
          items:
            $ref: '#/components/schemas/GutRecord'
        posts:
          type: array
          items:
            $ref: '#/components/schemas/ExportedPost'
        comments:
          type: array
          items:
            $ref: '#/components/schemas/ExportedComment'
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ExportedReaction'
        follows:
          type: array
          items:
            $ref: '#/components/schemas/ExportedFollow'
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ExportedBlock'
      required:
      - blocks
      - comments
      - exportedAt
      - follows
      - formatVersion
      - gutRecords
      - meals
      - posts
      - preferences
      - profile
      - reactions
    AiStatus:
      enum:
      - none
      - pending
      - done
      - failed
      type: string
    Analysis:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/MealIngredient'
        nutrition:
          allOf:
          - $ref: '#/components/schemas/Nutrition'
          nullable: true
        nutritionCoverage:
          $ref: '#/components/schemas/NutritionCoverage'
        analysisId:
          type: string
          format: uuid
        dishName:
          type: string
      required:
      - analysisId
      - dishName
      - ingredients
      - nutrition
      - nutritionCoverage
    AnalysisInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        photoKey:
          type: string
          format: uuid
      required:
      - photoKey
    AppStoreNotification:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        signedPayload:
          type: string
      required:
      - signedPayload
    AppleSignInInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        identityToken:
          type: string
          maxLength: 4096
        authorizationCode:
          type: string
          maxLength: 4096
        nonce:
          type: string
          description: The value whose SHA-256 was given to Apple.
          maxLength: 4096
        fullName:
          type: string
          default: ''
          maxLength: 4096
      required:
      - authorizationCode
      - identityToken
      - nonce
    AverageRange:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        min:
          type: number
          format: double
        max:
          type: number
          format: double
      required:
      - max
      - min
    BlockedUserPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
      required:
      - nextCursor
      - results
    Citation:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        key:
          type: string
          maxLength: 50
          pattern: ^[-a-zA-Z0-9_]+$
        title:
          type: string
        source:
          type: string
        year:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        studyDesign:
          $ref: '#/components/schemas/StudyDesign'
        url:
          type: string
          format: uri
          nullable: true
      required:
      - key
      - source
      - studyDesign
      - title
      - url
      - year
    ComfortGroup:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        dayCount:
          type: integer
        averageComfort:
          type: number
          format: double
      required:
      - averageComfort
      - dayCount
    Comment:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        status:
          allOf:
          - $ref: '#/components/schemas/ContentStatus'
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - body
      - createdAt
      - id
      - postId
      - status
      - userId
    CommentInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        body:
          type: string
          maxLength: 300
      required:
      - body
    CommentPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
      required:
      - nextCursor
      - results
    ContentReport:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
        id:
          type: string
          format: uuid
        target:
          allOf:
          - $ref: '#/components/schemas/ReportTarget'
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - note
      - reason
      - target
      - targetId
      - targetType
    ContentReportInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
          nullable: true
          maxLength: 300
      required:
      - reason
      - targetId
      - targetType
    ContentReportPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContentReport'
      required:
      - nextCursor
      - results
    ContentStatus:
      enum:
      - visible
      - hidden
      type: string
    CurrentUser:
      type: object
      description: The caller's own account.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
          nullable: true
        displayName:
          type: string
        avatarKey:
          type: string
          format: uuid
          nullable: true
        email:
          type: string
          nullable: true
        role:
          $ref: '#/components/schemas/Role'
        plan:
          $ref: '#/components/schemas/Plan'
        premiumUntil:
          type: string
          format: date-time
          nullable: true
        disclaimerAcceptedAt:
          type: string
          format: date-time
          nullable: true
        isSetupComplete:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - avatarKey
      - createdAt
      - disclaimerAcceptedAt
      - displayName
      - email
      - handle
      - id
      - isSetupComplete
      - plan
      - premiumUntil
      - role
    DailyLimits:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        analyses:
          type: integer
        explanations:
          type: integer
        aiPosts:
          type: integer
      required:
      - aiPosts
      - analyses
      - explanations
    DailyScore:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        date:
          type: string
          format: date
        average:
          type: number
          format: double
        min:
          type: integer
        max:
          type: integer
      required:
      - average
      - date
      - max
      - min
    DailySummary:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        date:
          type: string
          format: date
        mealCount:
          type: integer
        fiber:
          allOf:
          - $ref: '#/components/schemas/NutrientRange'
          nullable: true
      required:
      - date
      - fiber
      - mealCount
    EmailCodeRequest:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    EmailCodeVerification:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Evidence:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
        summary:
          type: string
        mechanisms:
          type: array
          items:
            type: string
        cautions:
          type: array
          items:
            type: string
        evidenceLevel:
          $ref: '#/components/schemas/EvidenceLevel'
        citations:
          type: array
          items:
            $ref: '#/components/schemas/Citation'
      required:
      - cautions
      - citations
      - evidenceLevel
      - id
      - mechanisms
      - summary
    EvidenceIngredientKeys:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredientKeys:
          type: array
          items:
            type: string
      required:
      - ingredientKeys
    EvidenceLevel:
      enum:
      - strong
      - moderate
      - limited
      type: string
    Explanation:
      type: object
      description: Every field is null when the ingredient has no registry entry.
      properties:
        text:
          type: string
          nullable: true
        textSource:
          allOf:
          - $ref: '#/components/schemas/TextSource'
          nullable: true
        evidence:
          allOf:
          - $ref: '#/components/schemas/Evidence'
          nullable: true
      required:
      - evidence
      - text
      - textSource
    ExplanationRequest:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredientKey:
          type: string
          maxLength: 100
      required:
      - ingredientKey
    ExportedBlock:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        blocked:
          $ref: '#/components/schemas/ExportedUser'
        createdAt:
          type: string
          format: date-time
      required:
      - blocked
      - createdAt
    ExportedComment:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        body:
          type: string
        status:
          $ref: '#/components/schemas/ContentStatus'
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - id
      - postId
      - status
    ExportedFollow:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        follower:
          $ref: '#/components/schemas/ExportedUser'
        followee:
          $ref: '#/components/schemas/ExportedUser'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - followee
      - follower
    ExportedPost:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        mealId:
          type: string
          format: uuid
        photoKey:
          type: string
          format: uuid
          nullable: true
        dishName:
          type: string
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/PostIngredient'
        caption:
          type: string
        visibility:
          $ref: '#/components/schemas/Visibility'
        aiAssisted:
          type: boolean
        status:
          $ref: '#/components/schemas/ContentStatus'
        createdAt:
          type: string
          format: date-time
      required:
      - aiAssisted
      - caption
      - createdAt
      - dishName
      - id
      - ingredients
      - mealId
      - photoKey
      - status
      - visibility
    ExportedReaction:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        postId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ReactionKind'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - kind
      - postId
    ExportedUser:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
      required:
      - handle
      - id
    Food:
      type: object
      description: 'Omits nutrients: the phone stores the whole list, and only the
        server computes ranges.'
      properties:
        key:
          type: string
        name:
          type: string
        aliases:
          type: array
          items:
            type: string
        icon:
          type: string
        plant:
          type: string
          nullable: true
        gramsPerServing:
          type: number
          format: double
      required:
      - aliases
      - gramsPerServing
      - icon
      - key
      - name
      - plant
    GooglePlayNotification:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        message:
          $ref: '#/components/schemas/PubSubMessage'
      required:
      - message
    GutRecord:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        recordedAt:
          type: string
          format: date-time
        timezoneOffset:
          type: integer
          maximum: 840
          minimum: -720
        localDate:
          type: string
          format: date
        stoolForm:
          type: integer
          nullable: true
        bloating:
          type: integer
          nullable: true
        comfort:
          type: integer
          nullable: true
        note:
          type: string
          nullable: true
        mealIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - bloating
      - comfort
      - id
      - localDate
      - mealIds
      - note
      - recordedAt
      - stoolForm
      - timezoneOffset
    GutRecordInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        recordedAt:
          type: string
          format: date-time
        timezoneOffset:
          type: integer
          maximum: 840
          minimum: -720
        stoolForm:
          type: integer
          maximum: 7
          minimum: 1
          nullable: true
        bloating:
          type: integer
          maximum: 3
          minimum: 0
          nullable: true
        comfort:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        note:
          type: string
          nullable: true
          maxLength: 300
        mealIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      required:
      - mealIds
      - recordedAt
      - timezoneOffset
    GutRecordPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GutRecord'
      required:
      - nextCursor
      - results
    GutScores:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        comfort:
          $ref: '#/components/schemas/ScoreTrend'
        bloating:
          $ref: '#/components/schemas/ScoreTrend'
        stoolForm:
          $ref: '#/components/schemas/ScoreTrend'
      required:
      - bloating
      - comfort
      - stoolForm
    IngredientCount:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredient:
          $ref: '#/components/schemas/ReportIngredient'
        mealCount:
          type: integer
      required:
      - ingredient
      - mealCount
    IngredientInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        name:
          type: string
          maxLength: 100
        amount:
          type: number
          format: double
          maximum: 10000
          minimum: 0.01
          nullable: true
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - name
      - unit
    IngredientsInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/IngredientInput'
      required:
      - ingredients
    LowComfortDay:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        date:
          type: string
          format: date
        comfort:
          type: integer
          description: The lowest score of the day.
        meals:
          type: array
          items:
            $ref: '#/components/schemas/ReportMeal'
      required:
      - comfort
      - date
      - meals
    MarkReadInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        createdUntil:
          type: string
          format: date-time
          description: '`createdAt` of the newest notification to mark.'
      required:
      - createdUntil
    Meal:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/MealIngredient'
        nutrition:
          allOf:
          - $ref: '#/components/schemas/Nutrition'
          nullable: true
        nutritionCoverage:
          $ref: '#/components/schemas/NutritionCoverage'
        id:
          type: string
          format: uuid
        dishName:
          type: string
          description: Empty when the user entered none.
        mealType:
          $ref: '#/components/schemas/MealType'
        eatenAt:
          type: string
          format: date-time
        timezoneOffset:
          type: integer
          maximum: 840
          minimum: -720
        localDate:
          type: string
          format: date
        photoKey:
          type: string
          format: uuid
          nullable: true
        analysisId:
          type: string
          format: uuid
          nullable: true
        aiStatus:
          $ref: '#/components/schemas/AiStatus'
        editedAfterAi:
          type: boolean
        isNutritionOutdated:
          type: boolean
        plants:
          type: array
          items:
            type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
        source:
          $ref: '#/components/schemas/Source'
      required:
      - aiStatus
      - analysisId
      - createdAt
      - dishName
      - eatenAt
      - editedAfterAi
      - id
      - ingredients
      - isNutritionOutdated
      - localDate
      - mealType
      - nutrition
      - nutritionCoverage
      - photoKey
      - plants
      - source
      - timezoneOffset
    MealIngredient:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        name:
          type: string
        amount:
          type: number
          format: double
          nullable: true
        unit:
          $ref: '#/components/schemas/Unit'
        ingredientKey:
          type: string
          nullable: true
        icon:
          type: string
          nullable: true
          readOnly: true
        aiSuggested:
          type: boolean
        confidence:
          type: number
          format: double
          nullable: true
      required:
      - aiSuggested
      - amount
      - confidence
      - icon
      - ingredientKey
      - name
      - unit
    MealInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/IngredientInput'
        dishName:
          type: string
          maxLength: 100
        mealType:
          $ref: '#/components/schemas/MealType'
        eatenAt:
          type: string
          format: date-time
        timezoneOffset:
          type: integer
          maximum: 840
          minimum: -720
        photoKey:
          type: string
          format: uuid
          nullable: true
        analysisId:
          type: string
          format: uuid
          nullable: true
      required:
      - dishName
      - eatenAt
      - ingredients
      - mealType
      - timezoneOffset
    MealPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
      required:
      - nextCursor
      - results
    MealPost:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        postId:
          type: string
          format: uuid
          nullable: true
      required:
      - postId
    MealType:
      enum:
      - breakfast
      - lunch
      - dinner
      - snack
      type: string
    MealTypeCount:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        mealType:
          $ref: '#/components/schemas/MealType'
        mealCount:
          type: integer
      required:
      - mealCount
      - mealType
    Notification:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        refId:
          type: string
          description: The id of the post or the follower, or the local date of a
            reminder.
        read:
          type: boolean
        actor:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        dishName:
          type: string
        photoKey:
          type: string
          format: uuid
          nullable: true
        commentBody:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - actor
      - commentBody
      - createdAt
      - dishName
      - id
      - photoKey
      - read
      - refId
      - type
    NotificationPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - nextCursor
      - results
    NotificationPrefs:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        comment:
          type: boolean
        follow:
          type: boolean
        reminder:
          type: boolean
        reminderTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        timezoneOffset:
          type: integer
          maximum: 840
          minimum: -720
          description: Minutes east of UTC for `reminderTime`.
        save:
          type: boolean
          description: Covers `want`.
      required:
      - comment
      - follow
      - reminder
      - reminderTime
      - save
      - timezoneOffset
    NotificationType:
      enum:
      - comment
      - follow
      - save
      - want
      - reminder
      type: string
    NutrientRange:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        min:
          type: integer
        max:
          type: integer
      required:
      - max
      - min
    Nutrition:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        kcal:
          $ref: '#/components/schemas/NutrientRange'
        protein:
          $ref: '#/components/schemas/NutrientRange'
        fat:
          $ref: '#/components/schemas/NutrientRange'
        carbs:
          $ref: '#/components/schemas/NutrientRange'
        fiber:
          allOf:
          - $ref: '#/components/schemas/NutrientRange'
          nullable: true
      required:
      - carbs
      - fat
      - fiber
      - kcal
      - protein
    NutritionCoverage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredientCount:
          type: integer
          description: Rows when the ranges were computed.
        coveredCount:
          type: integer
          description: Rows that the ranges include.
        fiberCoveredCount:
          type: integer
          description: Rows that the fiber range includes.
      required:
      - coveredCount
      - fiberCoveredCount
      - ingredientCount
    NutritionEstimate:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/MealIngredient'
        nutrition:
          allOf:
          - $ref: '#/components/schemas/Nutrition'
          nullable: true
        nutritionCoverage:
          $ref: '#/components/schemas/NutritionCoverage'
      required:
      - ingredients
      - nutrition
      - nutritionCoverage
    Pattern:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        ingredient:
          $ref: '#/components/schemas/ReportIngredient'
        companions:
          type: array
          items:
            $ref: '#/components/schemas/ReportIngredient'
          description: Eaten on nearly the same days.
        withIngredient:
          $ref: '#/components/schemas/ComfortGroup'
        withoutIngredient:
          $ref: '#/components/schemas/ComfortGroup'
        meals:
          type: array
          items:
            $ref: '#/components/schemas/PatternMeal'
      required:
      - companions
      - ingredient
      - meals
      - withIngredient
      - withoutIngredient
    PatternMeal:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        meal:
          $ref: '#/components/schemas/ReportMeal'
        comfort:
          type: integer
          description: The score that followed the meal.
      required:
      - comfort
      - meal
    PatternReport:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        endDate:
          type: string
          format: date
        dayCount:
          type: integer
        ratedDayCount:
          type: integer
          description: Days with a comfort score.
        observedDayCount:
          type: integer
          description: Rated days with an ingredient logged in the 24 hours before
            the score.
        minGroupDayCount:
          type: integer
          description: Days that a test needs with the ingredient, and also without
            it.
        testedIngredientCount:
          type: integer
        patterns:
          type: array
          items:
            $ref: '#/components/schemas/Pattern'
      required:
      - dayCount
      - endDate
      - minGroupDayCount
      - observedDayCount
      - patterns
      - ratedDayCount
      - testedIngredientCount
    PhotoUpload:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Plan:
      enum:
      - free
      - premium
      type: string
    Plans:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        free:
          $ref: '#/components/schemas/DailyLimits'
        premium:
          $ref: '#/components/schemas/DailyLimits'
      required:
      - free
      - premium
    Plant:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        name:
          type: string
        icon:
          type: string
          nullable: true
      required:
      - icon
      - name
    Post:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        photoKey:
          type: string
          format: uuid
          nullable: true
        dishName:
          type: string
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/PostIngredient'
        caption:
          type: string
        visibility:
          $ref: '#/components/schemas/Visibility'
        aiAssisted:
          type: boolean
        status:
          $ref: '#/components/schemas/ContentStatus'
        counts:
          $ref: '#/components/schemas/PostCounts'
        isSaved:
          type: boolean
          description: The caller has a `save` reaction.
        isWanted:
          type: boolean
          description: The caller has a `want` reaction.
        createdAt:
          type: string
          format: date-time
      required:
      - aiAssisted
      - author
      - caption
      - counts
      - createdAt
      - dishName
      - id
      - ingredients
      - isSaved
      - isWanted
      - photoKey
      - status
      - userId
      - visibility
    PostCounts:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        comments:
          type: integer
        saves:
          type: integer
        wants:
          type: integer
      required:
      - comments
      - saves
      - wants
    PostIngredient:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        name:
          type: string
        amount:
          type: number
          format: double
          nullable: true
        unit:
          $ref: '#/components/schemas/Unit'
        ingredientKey:
          type: string
          nullable: true
        icon:
          type: string
          nullable: true
      required:
      - amount
      - icon
      - ingredientKey
      - name
      - unit
    PostInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        mealId:
          type: string
          format: uuid
        caption:
          type: string
          default: ''
          maxLength: 500
        visibility:
          $ref: '#/components/schemas/Visibility'
      required:
      - mealId
      - visibility
    PostPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
      required:
      - nextCursor
      - results
    Profile:
      type: object
      description: The fields of a user that other users may see.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarKey:
          type: string
          format: uuid
          nullable: true
        isFollowing:
          type: boolean
          description: The caller follows this user.
        isFollower:
          type: boolean
          description: This user follows the caller.
        isHidden:
          type: boolean
          description: Only the user can load a hidden profile.
        postCount:
          type: integer
        followerCount:
          type: integer
        followingCount:
          type: integer
      required:
      - avatarKey
      - displayName
      - followerCount
      - followingCount
      - handle
      - id
      - isFollower
      - isFollowing
      - isHidden
      - postCount
    ProfileInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        handle:
          type: string
          maxLength: 20
          minLength: 3
          pattern: ^[A-Za-z0-9_]+$
        displayName:
          type: string
          maxLength: 50
        avatarKey:
          type: string
          format: uuid
          nullable: true
        disclaimerAccepted:
          type: boolean
      required:
      - disclaimerAccepted
      - displayName
      - handle
    ProfileSummary:
      type: object
      description: The fields of a user that other users may see.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarKey:
          type: string
          format: uuid
          nullable: true
        isFollowing:
          type: boolean
          description: The caller follows this user.
      required:
      - avatarKey
      - displayName
      - handle
      - id
      - isFollowing
    ProfileSummaryPage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProfileSummary'
      required:
      - nextCursor
      - results
    PubSubMessage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        messageId:
          type: string
        data:
          type: string
      required:
      - data
      - messageId
    PurchaseInput:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        store:
          $ref: '#/components/schemas/Store'
        token:
          type: string
          description: The App Store's signed transaction, or Google Play's purchase
            token.
          maxLength: 16000
          pattern: ^[!-~]+$
      required:
      - store
      - token
    Quota:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        usedCount:
          type: integer
        dailyLimit:
          type: integer
      required:
      - dailyLimit
      - usedCount
    ReactionKind:
      enum:
      - save
      - want
      type: string
    ReportDetails:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        mealTypes:
          type: array
          items:
            $ref: '#/components/schemas/MealTypeCount'
        topIngredients:
          type: array
          items:
            $ref: '#/components/schemas/IngredientCount'
        gutScores:
          $ref: '#/components/schemas/GutScores'
        lowComfortDays:
          type: array
          items:
            $ref: '#/components/schemas/LowComfortDay'
        patternReport:
          $ref: '#/components/schemas/PatternReport'
      required:
      - gutScores
      - lowComfortDays
      - mealTypes
      - patternReport
      - topIngredients
    ReportIngredient:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        key:
          type: string
          description: The catalog key, or else the normalized name.
        name:
          type: string
        icon:
          type: string
          nullable: true
      required:
      - icon
      - key
      - name
    ReportMeal:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        id:
          type: string
          format: uuid
        photoKey:
          type: string
          format: uuid
          nullable: true
        icons:
          type: array
          items:
            type: string
        dishName:
          type: string
        mealType:
          $ref: '#/components/schemas/MealType'
        eatenAt:
          type: string
          format: date-time
        timezoneOffset:
          type: integer
          maximum: 840
          minimum: -720
      required:
      - dishName
      - eatenAt
      - icons
      - id
      - mealType
      - photoKey
      - timezoneOffset
    ReportReason:
      enum:
      - spam
      - harassment
      - harmful_health_claim
      - other
      type: string
    ReportSummary:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        mealCount:
          type: integer
        loggedDayCount:
          type: integer
        distinctIngredientCount:
          type: integer
        plantCount:
          type: integer
        weeklyPlantCount:
          type: number
          format: double
          description: Average distinct plants in 7 days.
        averageFiber:
          allOf:
          - $ref: '#/components/schemas/AverageRange'
          nullable: true
          description: Grams a day.
        fiberDayCount:
          type: integer
          description: Days that averageFiber includes.
        unestimatedMealCount:
          type: integer
          description: Meals without a fiber range.
        isInProgress:
          type: boolean
          description: The period includes today, and `previous` covers the same elapsed
            time.
        dailySummaries:
          type: array
          items:
            $ref: '#/components/schemas/DailySummary'
          description: Every date of the period.
        plants:
          type: array
          items:
            $ref: '#/components/schemas/Plant'
        previous:
          $ref: '#/components/schemas/ReportTotals'
      required:
      - averageFiber
      - dailySummaries
      - distinctIngredientCount
      - endDate
      - fiberDayCount
      - isInProgress
      - loggedDayCount
      - mealCount
      - plantCount
      - plants
      - previous
      - startDate
      - unestimatedMealCount
      - weeklyPlantCount
    ReportTarget:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        photoKey:
          type: string
          format: uuid
          nullable: true
          description: The photo of a post or the avatar of a reported user.
        text:
          type: string
          description: The caption of a post or the body of a comment.
        dishName:
          type: string
        ingredientNames:
          type: array
          items:
            type: string
      required:
      - dishName
      - ingredientNames
      - photoKey
      - text
      - user
    ReportTargetType:
      enum:
      - post
      - comment
      - user
      type: string
    ReportTotals:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        mealCount:
          type: integer
        loggedDayCount:
          type: integer
        distinctIngredientCount:
          type: integer
        plantCount:
          type: integer
        weeklyPlantCount:
          type: number
          format: double
          description: Average distinct plants in 7 days.
        averageFiber:
          allOf:
          - $ref: '#/components/schemas/AverageRange'
          nullable: true
          description: Grams a day.
        fiberDayCount:
          type: integer
          description: Days that averageFiber includes.
        unestimatedMealCount:
          type: integer
          description: Meals without a fiber range.
      required:
      - averageFiber
      - distinctIngredientCount
      - endDate
      - fiberDayCount
      - loggedDayCount
      - mealCount
      - plantCount
      - startDate
      - unestimatedMealCount
      - weeklyPlantCount
    Role:
      enum:
      - member
      - moderator
      type: string
    ScoreTrend:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        average:
          type: number
          format: double
          nullable: true
          description: Average of the daily averages.
        days:
          type: array
          items:
            $ref: '#/components/schemas/DailyScore'
          description: Only the dates that have this score.
      required:
      - average
      - days
    SessionToken:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        token:
          type: string
      required:
      - token
    SignInResponse:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - token
      - user
    Source:
      enum:
      - ai
      - manual
      type: string
    Store:
      enum:
      - appStore
      - googlePlay
      type: string
    StudyDesign:
      enum:
      - meta_analysis
      - systematic_review
      - rct
      - controlled_trial
      - uncontrolled_or_pilot
      - cohort
      - review
      - consensus
      - composition
      - in_vitro
      - animal
      type: string
    TextSource:
      enum:
      - model
      - registry
      type: string
    Unit:
      enum:
      - g
      - ml
      - piece
      - serving
      type: string
    UnreadCount:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UploadedPhoto:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        photoKey:
          type: string
          format: uuid
      required:
      - photoKey
    Usage:
      type: object
      description: |-
        Exposes snake_case fields under camelCase names.

        `validate_<field>` methods do not match the renamed fields; pass `validators=` instead.
      properties:
        analyses:
          $ref: '#/components/schemas/Quota'
        explanations:
          $ref: '#/components/schemas/Quota'
        aiPosts:
          $ref: '#/components/schemas/Quota'
      required:
      - aiPosts
      - analyses
      - explanations
    UserSummary:
      type: object
      description: The fields of a user that other users may see.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        displayName:
          type: string
        avatarKey:
          type: string
          format: uuid
          nullable: true
      required:
      - avatarKey
      - displayName
      - handle
      - id
    Visibility:
      enum:
      - public
      - followers
      type: string
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        limitType:
          type: string
          enum:
          - analyses
          - explanations
          - aiPosts
          - rate
      required:
      - code
      - message
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
